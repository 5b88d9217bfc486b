import { OFFICE_COLORS as COLORS, OFFICE_FONT } from '../reportTheme.js';

export const TWIPS_PER_POINT = 20;
const HALF_POINTS_PER_POINT = 2;

function createStyle(size, color, { bold = false, before = 0, after = 0, ...paragraph } = {}) {
  const spacing = { before: before * TWIPS_PER_POINT, after: after * TWIPS_PER_POINT };
  return {
    run: { size: size * HALF_POINTS_PER_POINT, color, bold },
    paragraph: { spacing, ...paragraph },
  };
}

const CUSTOM_STYLES = {
  Brand: createStyle(16, COLORS.primary, { bold: true }),
  CoverKind: createStyle(14, COLORS.accent, { bold: true, before: 70, after: 4 }),
  CoverDetail: createStyle(12, COLORS.textSecondary, { after: 3 }),
  CoverAuthorLabel: createStyle(10, COLORS.textSecondary, { before: 100, after: 3 }),
  Summary: createStyle(11, COLORS.text, { after: 14 }),
  FigureValue: createStyle(22, COLORS.primary, { bold: true, before: 4 }),
  FigureLabel: createStyle(9, COLORS.textSecondary, { after: 6 }),
  CellHeader: createStyle(8, COLORS.primary, { bold: true, keepNext: true }),
  CellTitle: createStyle(8, COLORS.text, { bold: true }),
  CellText: createStyle(8, COLORS.text),
  CellDetail: createStyle(8, COLORS.textSecondary),
  CellRemark: createStyle(8, COLORS.primaryLight),
};

/** Named styles, so that an editor can restyle the whole document at once. */
export function createStyles(locale) {
  return {
    default: {
      document: {
        run: {
          font: OFFICE_FONT,
          language: { value: locale, bidirectional: locale, eastAsia: locale },
        },
      },
      title: createStyle(34, COLORS.primary, { bold: true, after: 8 }),
      heading1: createStyle(16, COLORS.primary, {
        bold: true,
        before: 22,
        after: 10,
        keepNext: true,
      }),
      heading2: createStyle(11, COLORS.text, { bold: true, before: 16, after: 4, keepNext: true }),
    },
    paragraphStyles: Object.entries(CUSTOM_STYLES).map(([id, style]) => ({
      id,
      name: id,
      ...style,
    })),
  };
}
