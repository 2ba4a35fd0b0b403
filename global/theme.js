export const colors = {
  brand: '#4318D9',
  brandSoft: '#ECE6FF',
  action: '#3D4FE6',
  actionSoft: '#ECEEFF',
  text: '#0B1238',
  secondaryText: '#5D6275',
  placeholder: '#70758A',
  border: '#E4E6EC',
  outline: '#CDD1DC',
  controlBorder: '#8A8FA3',
  surface: '#FFFFFF',
  transparentSurface: 'rgba(255, 255, 255, 0)',
  mutedSurface: '#F2F3F6',
  success: '#0B6B43',
  successSoft: '#E1F6EA',
  warning: '#8F5400',
  warningSoft: '#FFEFD2',
  danger: '#C8141C',
  dangerSoft: '#FFEBE8',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#DDD5FA',
  onBrandMuted: '#C9BCF5',
  onBrandFill: 'rgba(255, 255, 255, 0.14)',
  onBrandBorder: 'rgba(255, 255, 255, 0.32)',
  backdrop: 'rgba(11, 18, 56, 0.48)',
  mapGround: '#F1EFE7',
};

/** Foreground and background of each status. Green, amber and red mean status and nothing else. */
export const tones = {
  success: { color: colors.success, backgroundColor: colors.successSoft },
  warning: { color: colors.warning, backgroundColor: colors.warningSoft },
  danger: { color: colors.danger, backgroundColor: colors.dangerSoft },
  info: { color: colors.brand, backgroundColor: colors.brandSoft },
  neutral: { color: colors.secondaryText, backgroundColor: colors.mutedSurface },
};

/** None resembles a status color, and each has a contrast of 4.5:1 or more with white. */
export const memberColors = [
  { name: 'Blue', value: '#3D4FE6' },
  { name: 'Teal', value: '#0E7490' },
  { name: 'Purple', value: '#7C3AED' },
  { name: 'Magenta', value: '#A21C78' },
  { name: 'Navy', value: '#1E3A8A' },
  { name: 'Slate', value: '#475569' },
];

export const fonts = {
  regular: 'Poppins_400Regular',
  semiBold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
  numeric: 'Inter_400Regular',
  numericBold: 'Inter_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 26 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  smallLabel: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18 },
  metadata: { fontFamily: fonts.numeric, fontSize: 13, lineHeight: 19 },
  badge: { fontFamily: fonts.numericBold, fontSize: 12, lineHeight: 16 },
  number: { fontFamily: fonts.numericBold, fontSize: 16, lineHeight: 22 },
  largeNumber: { fontFamily: fonts.numericBold, fontSize: 22, lineHeight: 30 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { badge: 5, control: 8, card: 12, panel: 16, pill: 999 };

export const sizes = {
  touchTarget: 48,
  headerPadding: 20,
  tabBarHeight: 60,
  sosButton: 72,
  maxContentWidth: 640,
  /** Headers and the tab bar do not scroll, so their text stops growing at this font scale. */
  maxChromeFontScale: 1.4,
};

export const layouts = {
  readableColumn: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
};

export const shadows = { floating: { boxShadow: '0 6px 16px rgba(11, 18, 56, 0.22)' } };
