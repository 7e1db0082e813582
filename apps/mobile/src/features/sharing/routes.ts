export type SharingRoutes = {
  Sharing: Record<string, never>;
  /** Without horseId it invites a trainer to the calendar. */
  ShareInvitation: { horseId?: string };
};
