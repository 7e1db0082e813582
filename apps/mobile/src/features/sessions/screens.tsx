export const sessionScreens = null;
