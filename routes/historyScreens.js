export const historyScreens = [];
