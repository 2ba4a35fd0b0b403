import { colors } from '../global/theme.js';

/** The phone's status colors are too dark for text on black. */
export const watchColors = {
  background: '#000000',
  surface: '#2A2C38',
  text: '#FFFFFF',
  secondaryText: '#B4B8C8',
  brand: '#BBA8FF',
  success: '#6FE0A6',
  warning: '#FFC45C',
  danger: '#FF8F87',
  dangerFill: colors.danger,
};
