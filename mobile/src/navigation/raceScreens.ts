export const raceScreens = {};
