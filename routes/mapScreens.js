export const mapScreens = [];
