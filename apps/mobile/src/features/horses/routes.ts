import type { CareDetails } from '@ride/core/care/careEvent';

export type HorseRoutes = {
  HorseDetail: { horseId: string };
  /** Without horseId it adds a horse. */
  HorseForm: { horseId?: string };
  ActiveHorse: undefined;
  CareLog: { horseId: string };
  /** Without careEventId it adds an entry, which repeats `previousDetails`. */
  CareForm: { horseId: string; careEventId?: string; previousDetails?: CareDetails };
};
