export const connectScreens = {};
