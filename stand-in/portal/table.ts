export type PortalType =
  | 'text'
  | 'number'
  | 'calendar_date'
  | 'point'
  | 'multiline'
  | 'multipolygon'
  | 'url';

export type PortalRow = Record<string, unknown>;

export type Generation = {
  /** Seeded for each table, so a change to one leaves the others as they were. */
  random: Chance.Chance;
  /** Multiplies the number of events, for benchmarks. */
  scale: number;
};

/** A dataset. Its columns are the city's, listed apart from the server's so that each checks the other. */
export type Table = {
  id: string;
  columns: Record<string, PortalType>;
  generate(generation: Generation): Iterable<PortalRow>;
};

/** Anything that is not a dataset: a feed, a roster, a download. */
export type Publication = {
  id: string;
  /** The path on its real host. */
  path: string;
  contentType: string;
  body(generation: Generation): string | Uint8Array;
};
