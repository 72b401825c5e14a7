export const palette = {
  brand: '#4F46E5',
  brandTint: '#EEF2FF',
  ink: '#0F172A',
  body: '#1E293B',
  quiet: '#475569',
  faint: '#617086',
  line: '#E2E8F0',
  fieldLine: '#8492A6',
  page: '#F8FAFC',
  surface: '#FFFFFF',
  navy: '#081625',
  onNavy: '#CBD5E1',
  navyLine: '#1E293B',
  scrim: 'rgba(15, 23, 42, 0.5)',
  good: '#0B7E58',
  caution: '#C2410C',
  bad: '#B91C1C',
  notice: '#0369A1',
  assist: '#7C3AED',
};

/** A tone is a text colour with the pastel background that it is legible on. */
export const tones = {
  brand: { color: palette.brand, tint: palette.brandTint },
  neutral: { color: palette.quiet, tint: '#F1F5F9' },
  good: { color: palette.good, tint: '#ECFDF5' },
  caution: { color: palette.caution, tint: '#FFF7ED' },
  bad: { color: palette.bad, tint: '#FEF2F2' },
  notice: { color: palette.notice, tint: '#F0F9FF' },
  assist: { color: palette.assist, tint: '#F5F3FF' },
};

export const gradients = {
  stage: ['#0F172A', '#1E293B', '#000000'],
  assistant: ['#516CE7', '#764BA2'],
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = {
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  panel: 40,
  pill: 999,
};

export const shadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.04)',
  raised: '0 10px 28px rgba(15, 23, 42, 0.18)',
};

export const sizes = {
  touchTarget: 48,
  sidebar: 260,
  sidebarBreakpoint: 768,
  narrowContent: 760,
  wideContent: 1240,
};

export const fonts = {
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
};

const createTextStyle = (fontFamily, fontSize, lineHeight, color) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

export const textStyles = {
  display: createTextStyle(fonts.extraBold, 28, 36, palette.ink),
  title: createTextStyle(fonts.extraBold, 20, 27, palette.ink),
  heading: createTextStyle(fonts.extraBold, 16, 23, palette.ink),
  strong: createTextStyle(fonts.bold, 15, 22, palette.ink),
  body: createTextStyle(fonts.medium, 15, 23, palette.body),
  label: createTextStyle(fonts.bold, 13, 18, palette.quiet),
  caption: createTextStyle(fonts.medium, 13, 19, palette.quiet),
  small: createTextStyle(fonts.bold, 12, 17, palette.quiet),
};

export const inputTextStyle = {
  fontFamily: fonts.semiBold,
  fontSize: 16,
  color: palette.body,
};
