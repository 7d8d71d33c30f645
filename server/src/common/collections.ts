export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Keeps the first item with each key. */
export const uniqueBy = <Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => unknown,
): Item[] => Array.from(groupBy(items, keyOf).values(), ([first]) => first);

/** How many there are of each type, largest first. */
export const tally = <Item>(
  items: Iterable<Item>,
  typeOf: (item: Item) => string,
): {type: string; count: number}[] =>
  Array.from(groupBy(items, typeOf), ([type, group]) => ({
    type,
    count: group.length,
  })).sort((a, b) => b.count - a.count || compareText(a.type, b.type));

export const compareText = (a = '', b = ''): number =>
  Number(a > b) - Number(a < b);

type Dated = {id: string; date?: string};

/** Undated records come last; the id keeps pages stable. */
export const newestFirst = (a: Dated, b: Dated): number =>
  compareText(b.date, a.date) || compareText(a.id, b.id);
