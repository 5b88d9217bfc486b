export const COLORS = {
  primary: '#1B2B5B',
  primaryLight: '#3A4C8C',
  primaryTint: '#C5CCEA',
  accent: '#C81E45',
  accentLight: '#FF8099',
  text: '#1F2437',
  textSecondary: '#666666',
  fill: '#F3F4F9',
  divider: '#E2E4EC',
  white: '#FFFFFF',
};

/** Office formats take a color without the leading "#". */
export const OFFICE_COLORS = Object.fromEntries(
  Object.entries(COLORS).map(([name, color]) => [name, color.slice(1)]),
);

/** Editable formats name a font that every recipient has. */
export const OFFICE_FONT = 'Arial';

export const PRODUCT_NAME = 'Metwell';
