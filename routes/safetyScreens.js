export const safetyScreens = [];
