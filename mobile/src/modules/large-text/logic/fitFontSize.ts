export const MIN_FONT_SIZE = 24;
export const MAX_FONT_SIZE = 120;
export const FONT_SIZE_STEP = 4;

const MAX_FITTED_FONT_SIZE = 96;
/** Text that overflows at this size scrolls instead of shrinking further. */
const SCROLLING_FONT_SIZE = 32;
/** In square ems, including line spacing and the unused ends of lines. */
const AREA_PER_CHARACTER = 1.6;
/** Covers the rounding of glyph widths, which differs between font sizes. */
const USABLE_WIDTH_FRACTION = 0.96;

interface FitOptions {
  characterCount: number;
  widestWordEms: number;
  width: number;
  height: number;
}

/** Returns the largest slider step at which no word breaks and a short text needs no scrolling. */
export function fitFontSize({ characterCount, widestWordEms, width, height }: FitOptions): number {
  const areaLimit = Math.sqrt((width * Math.max(height, 0)) / characterCount / AREA_PER_CHARACTER);
  const wordLimit = (width * USABLE_WIDTH_FRACTION) / widestWordEms;
  const limit = Math.min(Math.max(areaLimit, SCROLLING_FONT_SIZE), wordLimit, MAX_FITTED_FONT_SIZE);
  return Math.max(Math.floor(limit / FONT_SIZE_STEP) * FONT_SIZE_STEP, MIN_FONT_SIZE);
}
