import { getCoatIndex } from '@ride/core/horses/coatIndex';

/** One for each coat index. White text has a contrast of at least 4.5 on each. */
const COAT_COLORS = [
  '#8A5433', // bay
  '#64778A', // blue roan
  '#A8482A', // chestnut
  '#7D6F5C', // grulla
  '#A0692F', // dun
  '#996454', // red roan
  '#6F4237', // liver chestnut
  '#5B5D63', // iron grey
] as const;

/** A stable color for a horse without a photo, and for its marks on the calendar. */
export function getCoatColor(horseId: string): string {
  return COAT_COLORS[getCoatIndex(horseId)] ?? COAT_COLORS[0];
}
