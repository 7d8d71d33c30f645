// The city's own labels are cut short, misspelt and change over time; its codes hold.
const CODES_BY_NAME: Record<string, number[]> = {
  'Murder or manslaughter': [101],
  'Negligent homicide': [102],
  Robbery: [105],
  'Serious assault': [106],
  Burglary: [107],
  'Major theft': [109],
  'Vehicle theft': [110],
  'Stolen property': [111, 232],
  Fraud: [112, 340, 358],
  Forgery: [113],
  Arson: [114],
  Drugs: [117, 235],
  Weapons: [118, 236],
  'Property damage': [121, 351],
  Kidnapping: [124],
  'Other offenses': [125, 126, 364, 365, 678],
  'Petty theft': [341],
  'Other theft': [343],
  'Minor assault': [344],
  'Liquor law offenses': [346],
  'Impaired driving': [347],
  'Traffic offenses': [348],
  Trespassing: [352],
  'Using a vehicle without consent': [353],
  'Other offenses against a person': [355],
  'Obstructing police or courts': [359],
  'Public order offenses': [361],
  'Public safety offenses': [363],
  Harassment: [578],
};

export const OFFENCE_NAMES = new Map<number | undefined, string>(
  Object.entries(CODES_BY_NAME).flatMap(([name, codes]) =>
    codes.map(code => [code, name] as const),
  ),
);

/** Rape and sex crimes, which the police move away from where they happened. */
export const MOVED_OFFENCES = [104, 116, 233];
