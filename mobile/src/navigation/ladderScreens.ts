export const ladderScreens = {};
