/** The city pads its text with runs of spaces. */
export const squeeze = (text: string): string =>
  text.replace(/\s+/g, ' ').trim();

/** "WEST    9 STREET" becomes "West 9 Street". */
export const titleCase = (text: string): string =>
  squeeze(text)
    .toLowerCase()
    .replace(/(?<![\p{L}\d]|\p{L}{2}['’])\p{L}/gu, letter =>
      letter.toUpperCase(),
    );

/** "HEAT/HOT WATER" becomes "Heat/hot water". */
export const sentenceCase = (text: string): string =>
  squeeze(text)
    .toLowerCase()
    .replace(/(?<=^|[.!?] )\p{L}/gu, letter => letter.toUpperCase());
