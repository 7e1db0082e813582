export type HorseRoutes = {
  HorseDetail: { horseId: string };
  /** Without horseId it adds a horse. */
  HorseForm: { horseId?: string };
};
