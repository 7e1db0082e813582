export type CommunityRoutes = {
  Challenges: undefined;
  BlockedRiders: undefined;
};
