import {sentenceCase} from '../common/text.ts';

/** A kind of work in plain words. `costly` work is major only in a large job. */
export type Work = {
  name: string;
  meaning?: string;
  nature?: 'major' | 'costly' | 'shed';
  /** As the older system's types, and the ends of DOB NOW's permit numbers, write it. */
  codes: string[];
  /** As DOB NOW's `work_type` writes it. */
  type?: string;
};

// prettier-ignore
const WORKS: Work[] = [
  {codes: ['DM'], type: 'Full Demolition', name: 'Demolition', nature: 'major'},
  {codes: ['NB'], name: 'New building', nature: 'major'},
  {codes: ['A1'], name: 'Major alteration', meaning: 'Changes how the building is used or occupied', nature: 'major'},
  {codes: ['FO'], type: 'Foundation', name: 'Foundation work', nature: 'major'},
  {codes: ['EA'], type: 'Earth Work', name: 'Excavation', nature: 'major'},
  {codes: [], type: 'Support of Excavation', name: 'Shoring', meaning: 'Holds up the sides of an excavation', nature: 'major'},
  {codes: ['ST'], type: 'Structural', name: 'Structural work', nature: 'costly'},
  {codes: ['GC'], type: 'General Construction', name: 'General construction', nature: 'costly'},
  {codes: ['SH'], type: 'Sidewalk Shed', name: 'Sidewalk shed', meaning: 'A protective roof over the sidewalk', nature: 'shed'},
  {codes: ['SF'], type: 'Supported Scaffold', name: 'Scaffolding'},
  {codes: ['SC'], type: 'Suspended Scaffold', name: 'Hanging scaffold', meaning: 'A platform lowered along the outside walls'},
  {codes: ['FN'], type: 'Construction Fence', name: 'Construction fence'},
  {codes: ['PMM'], type: 'Protection and Mechanical Methods', name: 'Site protection or machinery'},
  {codes: ['PL'], type: 'Plumbing', name: 'Plumbing'},
  {codes: ['MH', 'MS'], type: 'Mechanical Systems', name: 'Heating, cooling or ventilation'},
  {codes: ['BL'], type: 'Boiler Equipment', name: 'Boiler work'},
  {codes: ['FB'], name: 'Fuel burner'},
  {codes: ['FS'], name: 'Fuel tank'},
  {codes: ['SP'], type: 'Sprinklers', name: 'Fire sprinklers'},
  {codes: ['SD'], type: 'Standpipe', name: 'Standpipe', meaning: 'Water pipes for firefighters'},
  {codes: ['CC'], type: 'Curb Cut', name: 'Driveway curb cut'},
  {codes: ['SG'], type: 'Sign', name: 'Sign'},
  {codes: ['AN'], type: 'Antenna', name: 'Antenna'},
  {codes: [], type: 'Solar', name: 'Solar panels'},
  {codes: ['AL', 'EW'], name: 'Alteration'},
  {codes: ['EQ'], name: 'Construction equipment'},
];

export const OTHER_WORK: Work = {name: 'Other work', codes: []};

export const MAYBE_MAJOR: Work[] = WORKS.filter(
  ({nature}) => nature === 'major' || nature === 'costly',
);

export const workOfCode = (code: string | undefined): Work | undefined =>
  WORKS.find(({codes}) => code && codes.includes(code));

export const workOfType = (type: string | undefined): Work =>
  type
    ? (WORKS.find(work => work.type === type) ?? {
        name: sentenceCase(type),
        codes: [],
      })
    : OTHER_WORK;

/** "Excavation; foundation work": each once, in an order that does not depend on the rows'. */
export const workTitle = (names: string[]): string =>
  sentenceCase(
    [...new Set(names.flatMap(name => name.toLowerCase().split('; ')))]
      .sort()
      .join('; '),
  );
