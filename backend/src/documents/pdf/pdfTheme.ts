import { LIGHT_COLORS } from '@finish-tally/core/brand';
import type { Style } from 'pdfmake';

// Lengths are in points. Every column has a fixed width, because pdfmake widens a '*' or 'auto' column
// past the page's edge to fit a long word, and wraps that word only in a fixed one.
export const PAGE_WIDTHS = { portrait: 612, landscape: 792 };
export const PAGE_MARGIN = 40;
export const FOOTER_HEIGHT = 50;
export const BLOCK_GAP = 14;
export const COLUMN_GAP = 24;
export const BODY_FONT_SIZE = 10;

export const HEADING_STYLE = { fontSize: 11.5, bold: true } satisfies Style;
export const CAPTION_STYLE = { fontSize: 8.5, color: LIGHT_COLORS.mutedText } satisfies Style;
export const EMPHASIS_STYLE = {
  color: LIGHT_COLORS.onPrimaryContainer,
  fillColor: LIGHT_COLORS.primaryContainer,
} satisfies Style;
