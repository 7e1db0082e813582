export interface Clock {
  /** Wall-clock time since the Unix epoch. It can jump, so it never measures a duration. */
  getNowMs(): number;
}

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function getNowInstant(clock: Clock): string {
  return toInstant(clock.getNowMs());
}
