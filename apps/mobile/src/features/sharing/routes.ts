export type SharingRoutes = {
  /** Without horseId it shows the calendar's trainers and every share. */
  Sharing: { horseId?: string };
};
