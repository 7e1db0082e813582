export const statsScreens = null;
