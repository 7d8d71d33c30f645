const [WIDTH, MARGIN, GUTTER] = [816, 40, 24];

/** US Letter, in CSS pixels. Every size is whole: iOS's converter is reported to hang on others. */
export const PAGE = {
  width: WIDTH,
  margin: MARGIN,
  textWidth: WIDTH - 2 * MARGIN,
  columnWidth: (WIDTH - 2 * MARGIN - GUTTER) / 2,
  /** With the header and footer this is short of the sheet's 1,056, so that no rounding spills a page. */
  textHeight: 960,
} as const;
