const LINK = /\b(?:https?:\/\/|www\.)\S*/gi;
const PRICE = /\$ ?[\d,.]*k?(?: ?(?:\/ ?|per |a )mo(?:nth)?\b)?/gi;
const SITE_NAME =
  /\b(?:StreetEasy|Zillow|Trulia|Redfin|RentHop|craigslist|\w+\.com|(?:Google|Apple) Maps)\b/gi;
const ALL_IN_BRACKETS = /^\(([^()]*)\)$/;
const LEADING_MARKS = /^[^\p{L}\p{N}#(]+/u;

/** Drops what comes along when an address is copied from a listing, a map or a message. */
export const withoutPasteDebris = (typed: string): string =>
  [LINK, PRICE, SITE_NAME]
    .reduce((rest, debris) => rest.replace(debris, ','), typed)
    .replace(ALL_IN_BRACKETS, '$1')
    .replace(LEADING_MARKS, '');
