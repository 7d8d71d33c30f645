import {compile} from 'html-to-text';
import {squeeze} from './text.ts';

const convert = compile({
  wordwrap: false,
  limits: {maxDepth: 100},
  selectors: [
    {selector: 'a', format: 'inline'},
    {selector: 'img', format: 'skip'},
    {selector: 'td', format: 'block'},
  ],
});

/** The words of a piece of HTML, on one line. */
export const textOfHtml = (html: string): string => squeeze(convert(html));
