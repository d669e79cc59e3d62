export const weighInScreens = {};
