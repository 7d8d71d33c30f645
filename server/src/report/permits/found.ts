/** What two datasets gave between them. */
export type Found<T> = {records: T[]; complete: boolean};

/** Joins their lists, where a failed read is `undefined`. */
export const joinFound = <T>(lists: (T[] | undefined)[]): Found<T> => ({
  records: lists.flatMap(list => list ?? []),
  complete: !lists.includes(undefined),
});

/** Finding nothing means "none" only if both datasets answered. */
export const isConclusive = ({records, complete}: Found<unknown>): boolean =>
  complete || records.length > 0;
