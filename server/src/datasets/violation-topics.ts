/** The first match wins, so a notice about smoke detectors is paperwork and not fire safety. */
// prettier-ignore
const TOPICS: [RegExp, string][] = [
  [/^post\b|did not register|report\b|certificate of inspection|not (filed|posted|certified)/i, 'Filings and notices'],
  [/^(ordered|placed in)\b/i, 'City orders'],
  [/\blead\b/i, 'Lead paint'],
  [/\bmold\b/i, 'Mold'],
  [/roaches|\b(mice|rats|rodents|vermin|flies)\b|bed ?bugs/i, 'Pests'],
  [/supply of heat|hot water(?! (faucet|knob|pipe))|boiler(?! room)|heating system/i, 'Heat and hot water'],
  [/\bgas\b/i, 'Gas'],
  [/elevator/i, 'Elevators'],
  [/smoke det|carbon monoxide|\bfire\b|self-closing|\begress|sprinkler/i, 'Fire safety'],
  [/permit|legalize|occupancy|zoning/i, 'Unapproved work or use'],
  [/\bpaint\b|plaster/i, 'Paint and plaster'],
  [/\bleak|plumbing|faucet|toilet|cold water|\b(pipe|sink|bathtub|wash ?basin)\b/i, 'Leaks and plumbing'],
  [/electric|wiring|bx cable|light(ing| fixture)|\boutlet/i, 'Electrical'],
  [/facade|structural|unsafe building|parapet|building wall/i, 'Structure and facade'],
  [/\b(windows?|doors?|locks?|sash)\b/i, 'Doors and windows'],
];

/** A renter's word for what a violation is about. */
export const topicOf = (title: string): string =>
  TOPICS.find(([pattern]) => pattern.test(title))?.[1] ?? 'General upkeep';
