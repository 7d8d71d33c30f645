import {squeeze, titleCase} from '../common/text.ts';

const SMALL_WORD = /^(AN|AND|AT|BY|FOR|IN|OF|ON|OR|THE|TO)$/;
const INITIALS =
  /\d|^[^AEIOU]+$|^(BERS|BSA|CAPA|CEQR|D?EIS|DEP|DO[BEFT]|DOHMH|EEPC|NYCHA|OATH|ULURP)$/;

/** The City Record has U+001A wherever a quotation mark, an apostrophe or a dash was. */
const restoreMarks = (title: string): string =>
  title
    .replaceAll('\u001a', '\ufffd')
    .replace(/(?<=^|[\s(])\ufffd(\S[^\ufffd]*)\ufffd/g, '“$1”')
    .replace(/(?<=\w)\ufffd(?=s\b|\s)/gi, '’')
    .replaceAll('\ufffd', '—');

function lowerCapitals(title: string): string {
  return title.replace(/[\p{L}\d'’]+/gu, (word, at: number) => {
    if (at > 0 && SMALL_WORD.test(word)) {
      return word.toLowerCase();
    }
    return INITIALS.test(word) ? word : titleCase(word);
  });
}

export function noticeTitle(printed: string): string {
  // "DCWP NOA" only repeats the agency and the kind of notice.
  const title = squeeze(restoreMarks(printed)).replace(
    /^\w+ NO[AH] (?=\w)/,
    '',
  );
  return /\p{Ll}/u.test(title) ? title : lowerCapitals(title);
}
