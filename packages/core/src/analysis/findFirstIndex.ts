/** Binary search in a list whose matching items all come last. Returns the list's length when none matches. */
export function findFirstIndex<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    const item = items[middleIndex];
    if (item !== undefined && isMatch(item)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
