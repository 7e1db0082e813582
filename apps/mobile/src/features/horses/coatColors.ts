import { getCoatIndex } from '@ride/core/horses/coatIndex';

/** One for each coat index. */
const COAT_COLORS = [
  '#8A5433',
  '#64778A',
  '#A8442A',
  '#73604F',
  '#96702B',
  '#7D5A70',
  '#6B6B45',
  '#56678F',
] as const;

/** A stable color for a horse without a photo, and for its marks on the calendar. */
export function getCoatColor(horseId: string): string {
  return COAT_COLORS[getCoatIndex(horseId)] ?? COAT_COLORS[0];
}
