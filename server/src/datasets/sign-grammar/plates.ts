/** Plates that share a post with parking signs and state no rule of their own. */
const PLATES: [RegExp, string][] = [
  [
    /(?:ROUTE|DESTINATION) PANEL|ROUTE BUS RIDER|\(GENERIC PANEL\)/,
    'Bus route panel',
  ],
  [/INFORMATION BOX/, 'Bus information box'],
  [/PAY-BY-(?:CELL|APP)/, 'How to pay the meter by phone'],
  [
    /^METERS ARE NOT IN EFFECT ABOVE TIMES .*STREET CLEANING/,
    'Meters do not apply during street cleaning',
  ],
  [/^CONSUL \/ DIPLOMAT CODING RIDER/, 'Consul and diplomat plate codes'],
  [/^CARSHARE SIGN \(INFORMATION\)/, 'Carshare information'],
  [/^NO ENGINE IDLING/, 'No engine idling'],
];

const HINT_OF_A_RULE =
  /PARKING(?! REGULATIONS\))|STAND|STOPPING|LOADING|BROOM|AUTHORIZED|\b(?:[HM]MP|AVO|TOW|EXCEPT)\b|\d[AP]M\b/;

export const plateName = (words: string): string | undefined =>
  HINT_OF_A_RULE.test(words)
    ? undefined
    : PLATES.find(([pattern]) => pattern.test(words))?.[1];
