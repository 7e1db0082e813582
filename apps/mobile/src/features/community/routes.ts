export type CommunityRoutes = {
  Challenges: undefined;
};
