/** The fields of `edited` whose JSON values differ from `original`. An update carries only these. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const key in edited) {
    if (JSON.stringify(edited[key]) !== JSON.stringify(original[key])) changes[key] = edited[key];
  }
  return changes;
}
