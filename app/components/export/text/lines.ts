import wordWrap from 'word-wrap';
import {isWebLink} from '../../../common/links';
import {compact} from '../../../common/lists';

/** Mail programs leave lines of this length as they are, even when quoted. */
const LINE_CHARS = 72;

type Piece = string | false | undefined;

export const lines = (...pieces: Piece[]): string => compact(pieces).join('\n');

export const paragraphs = (pieces: Piece[]): string =>
  compact(pieces).join('\n\n');

/** A line break or control character in a record cannot pass for the report's own layout. */
export const oneLine = (text: string): string =>
  text.replace(/[^!-~\u00a0-\u2027\u202f-\uffff]+/g, ' ').trim();

/** Later lines hang under the first, which starts with `lead`. */
export function wrapped(text: Piece, lead = ''): string {
  const indent = ' '.repeat(lead.length);
  const width = LINE_CHARS - lead.length;
  return text
    ? lead +
        wordWrap(oneLine(text), {width, indent, trim: true}).slice(lead.length)
    : '';
}

/** On a line of its own and never wrapped, so that it can be tapped. */
export const linkLine = (url: string | undefined): Piece =>
  isWebLink(url) && `  ${url}`;
