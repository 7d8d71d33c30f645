import type {Hazard} from '@city/contract';

type Meaning = {title: string; hazard: Hazard};

/** These violations have no class, so one is rated only where its type names the danger. */
// prettier-ignore
const TYPES: [code: RegExp, title: string, hazard?: Hazard][] = [
  [/^IMEGNCY$/, 'Immediate emergency declared', 'immediate'],
  [/^EGNCY$/, 'Emergency declared', 'hazardous'],
  [/^UB$/, 'Unsafe building', 'hazardous'],
  [/^FISPHAZ$/, 'Hazardous facade', 'hazardous'],
  [/AEU-?HAZ/, 'Repair of an immediate hazard not certified'],
  [/^(LL6291|LBLVIO|HBLVIO)$/, 'Boiler inspection report not filed'],
  [/^(E|LL1081)$/, 'Elevator violation'],
  [/^E?VCAT[15]$/, 'Elevator inspection or test overdue'],
  [/^ACC1$/, 'Elevator repairs not certified'],
  [/^FISPNRF$/, 'Facade inspection report late or not filed'],
  [/^FISPFCS$/, 'Facade defects not repaired'],
  [/^(FISP|L?L1198|LL10\/?80)$/, 'Facade inspection violation'],
  [/^BENCH$/, 'Energy use report not filed'],
  [/^EARCX$/, 'Energy audit report not filed'],
  [/^EGRADE$/, 'Energy grade not posted'],
  [/^LANDMR?K$/, 'Landmark rules violation'],
];

/** A Buildings Department type code in plain words. `subject` is the city's label, for the other codes. */
export function meaningOfType(code = '', subject = 'Building code'): Meaning {
  const [, title = `${subject} violation`, hazard = 'unrated'] =
    TYPES.find(([pattern]) => pattern.test(code)) ?? [];
  return {title, hazard};
}
