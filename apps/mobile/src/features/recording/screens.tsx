export const recordingScreens = null;
