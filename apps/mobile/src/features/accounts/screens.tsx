export const accountScreens = null;
