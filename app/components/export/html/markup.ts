import escapeHtml from 'escape-html';
import {isWebLink} from '../../../common/links';

/** Only `markup` can make one, so no string passes for HTML by mistake. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}
export type {Markup};

export type Content = Markup | string | number | false | undefined | Content[];

function write(content: Content): string {
  if (Array.isArray(content)) {
    return content.map(write).join('');
  }
  if (content === undefined || content === false) {
    return '';
  }
  return content instanceof Markup
    ? content.toString()
    : escapeHtml(String(content));
}

/** A template whose values are all escaped, unless they are themselves `markup`. */
export const markup = (
  strings: TemplateStringsArray,
  ...values: Content[]
): Markup =>
  new Markup(
    strings.reduce(
      (html, next, index) => html + write(values[index - 1]) + next,
    ),
  );

/** The label alone, if the address is not a web page's. */
export const anchor = (label: string, url: string): Markup =>
  isWebLink(url) ? markup`<a href="${url}">${label}</a>` : markup`${label}`;

/** Nothing, if there is no text. */
export const paragraph = (text: Content, className = ''): Content =>
  text ? markup`<p class="${className}">${text}</p>` : undefined;
