type Absent = undefined | null | false | '' | 0;

/** Drops the entries that a condition left out. */
export const compact = <T>(entries: (T | Absent)[]): T[] =>
  entries.filter((entry): entry is T => Boolean(entry));

/** "a · b", of whichever parts there are. */
export const dotted = (...parts: (string | Absent)[]): string =>
  compact(parts).join(' · ');

/** "a, b and c". */
export const listed = (words: string[]): string =>
  compact([words.slice(0, -1).join(', '), words[words.length - 1]]).join(
    ' and ',
  );
