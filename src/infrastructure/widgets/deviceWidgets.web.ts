export const deviceWidgets = null;
