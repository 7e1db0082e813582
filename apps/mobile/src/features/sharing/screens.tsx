export const sharingScreens = null;
