const BRAND = {
  navy: '#1B2B5B',
  // Too light for text: illustrations only.
  coral: '#FF4B6E',
  heroGradient: ['#1B2B5B', '#32468C'],
  onHero: '#FFFFFF',
  onHeroSecondary: '#DCE3FF',
  inputBorder: '#8C93A8',
  backdrop: 'rgba(15, 22, 48, 0.6)',
};

export const LIGHT_COLORS = {
  ...BRAND,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  fill: '#F5F5F5',
  text: '#1F2437',
  textSecondary: '#666666',
  primary: '#1B2B5B',
  onPrimary: '#FFFFFF',
  primaryTint: '#E1E6FA',
  accent: '#C81E45',
  onAccent: '#FFFFFF',
  accentTint: '#FFE5E9',
  divider: '#ECECEC',
  success: '#256B29',
  successTint: '#E8F5E8',
  warning: '#8A5A00',
  warningTint: '#FFF8E1',
  error: '#A32A12',
  errorTint: '#FDEBE6',
};

export const DARK_COLORS = {
  ...BRAND,
  heroGradient: ['#25346E', '#32468C'],
  backdrop: 'rgba(3, 6, 18, 0.7)',
  background: '#0F1630',
  surface: '#182142',
  fill: '#232E57',
  text: '#F3F5FB',
  textSecondary: '#AAB3D0',
  primary: '#DCE3FF',
  onPrimary: '#0F1630',
  primaryTint: '#2E3C74',
  accent: '#FF8099',
  onAccent: '#0F1630',
  accentTint: '#43223F',
  divider: '#2A3560',
  success: '#8FDC95',
  successTint: '#1B3B2C',
  warning: '#FFD37A',
  warningTint: '#40351B',
  error: '#FFB09E',
  errorTint: '#45241F',
};

/** The names of a text colour and of the tint behind it, for badges and banners. */
export const TONES = {
  neutral: { color: 'textSecondary', tint: 'fill' },
  primary: { color: 'primary', tint: 'primaryTint' },
  accent: { color: 'accent', tint: 'accentTint' },
  success: { color: 'success', tint: 'successTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  error: { color: 'error', tint: 'errorTint' },
};

export const AVATAR_COLORS = [
  { color: '#A8173A', tint: '#FFE5E9' },
  { color: '#1B2B5B', tint: '#E1E6FA' },
  { color: '#0B5F52', tint: '#DCF3EC' },
  { color: '#7A4B00', tint: '#FFF0D1' },
  { color: '#4F2A8F', tint: '#ECE2FB' },
];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { badge: 8, field: 12, card: 16, panel: 24, pill: 999 };

export const TOUCH_TARGET = 44;
export const LIST_PANE_MAX_WIDTH = 440;
export const FORM_MAX_WIDTH = 560;
export const CONTENT_MAX_WIDTH = 720;
export const WIDE_LAYOUT_MIN_WIDTH = 768;

export const SHADOWS = {
  panel: '0 -4px 16px rgba(15, 22, 48, 0.08)',
  floating: '0 6px 20px rgba(15, 22, 48, 0.18)',
};

export const FONT_FAMILIES = {
  500: 'Montserrat_500Medium',
  600: 'Montserrat_600SemiBold',
  700: 'Montserrat_700Bold',
};

export const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 42, weight: 700 },
  title: { fontSize: 22, lineHeight: 30, weight: 700 },
  header: { fontSize: 18, lineHeight: 26, weight: 700 },
  section: { fontSize: 15, lineHeight: 22, weight: 700 },
  row: { fontSize: 15, lineHeight: 21, weight: 600 },
  body: { fontSize: 15, lineHeight: 22, weight: 500 },
  label: { fontSize: 13, lineHeight: 19, weight: 600 },
  caption: { fontSize: 13, lineHeight: 19, weight: 500 },
  small: { fontSize: 12, lineHeight: 17, weight: 600 },
};
