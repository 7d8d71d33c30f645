import type {RowView} from '../model/blocks';

export type RowFilter = {text: string; tag?: string};

/** Case, accents and the phone keyboard's curly apostrophes make no difference. */
const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

const wordsOf = ({title, subtitle, meta, badge, details}: RowView): string =>
  fold(
    [
      title,
      subtitle,
      meta,
      badge?.text,
      ...details.map(({value}) => value),
    ].join(' '),
  );

export function filterRows(rows: RowView[], {text, tag}: RowFilter): RowView[] {
  const typed = fold(text).match(/\S+/g);
  const tagged = tag ? rows.filter(row => row.tags.includes(tag)) : rows;
  return typed
    ? tagged.filter(row => typed.every(word => wordsOf(row).includes(word)))
    : tagged;
}
