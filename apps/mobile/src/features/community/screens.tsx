export const communityScreens = null;
