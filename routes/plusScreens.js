export const plusScreens = [];
