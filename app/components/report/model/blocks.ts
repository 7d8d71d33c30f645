import type {Tone} from '../../../styles/tokens';

export type Link = {label: string; url: string};

export type Fact = {label: string; value: string; note?: string; tone?: Tone};

/** One record, as a line in a list and as its opened details. */
export type RowView = {
  id: string;
  title: string;
  subtitle?: string;
  /** The smallest line: when, and how far. */
  meta?: string;
  badge?: {text: string; tone: Tone};
  details: Fact[];
  /** The filters of the full list that it answers to. */
  tags: string[];
  link?: Link;
};

export type Quantity = {label: string; value: number; tone?: Tone};

/** `null` is a gap, and `gap` says in a word or two which kind. */
export type SeriesPoint = {label: string; value: number | null; gap?: string};

/** The pieces that a section is made of. The screen, the PDF and the text file each draw all of them. */
export type Block = {heading?: string} & (
  | {type: 'text'; text: string}
  | {type: 'notice'; text: string; tone: Tone}
  | {type: 'link'; link: Link}
  | {type: 'facts'; facts: Fact[]}
  | {type: 'rows'; rows: RowView[]}
  /** Horizontal bars, for a ranking or a comparison. */
  | {type: 'bars'; bars: Quantity[]}
  /** One bar split into the parts of a whole. */
  | {type: 'shares'; shares: Quantity[]}
  /** Upright bars with short labels, for a sequence such as hours. */
  | {type: 'columns'; columns: Quantity[]}
  | {type: 'sparkline'; points: SeriesPoint[]; text: string}
  /** Marks days of the week, 1 (Monday) to 7. `text` says the same in words. */
  | {type: 'week'; days: number[]; text: string}
);

export type BlockOf<Type extends Block['type']> = Extract<Block, {type: Type}>;
