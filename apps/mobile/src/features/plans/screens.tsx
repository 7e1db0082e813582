export const planScreens = null;
