import {sentenceCase} from '../common/text.ts';

/** The first match decides. The city cuts its text at 40 characters, so whole texts cannot be listed. */
const PURPOSES: [RegExp, string][] = [
  [/PAVING|PAVE STREET|MILLING/, 'Repaving'],
  [/PLACE CRANE/, 'Crane or excavator work'],
  [/RAPID TRANSIT/, 'Subway work'],
  [/BRIDGE/, 'Bridge work'],
  [/RECONSTRUCTION/, 'Street rebuilding'],
  [/WATER.*SEWER/, 'Water and sewer work'],
  [/SEWER/, 'Sewer work'],
  [/\bWATER\b/, 'Water line work'],
  [/\bGAS\b/, 'Gas line work'],
  [
    /VOLTAGE|ELECTRIC|TRANSFORMER|TELEPHONE|CONDUIT/,
    'Power or phone line work',
  ],
  [/\bPOLES\b/, 'Utility pole work'],
  [/MANHOLE/, 'Manhole work'],
  [/^PLACE /, 'Equipment or materials in the street'],
  [/OCCUPANCY OF ROADWAY/, 'Work in the roadway'],
  [/SIDEWALK|PEDESTRIAN WALK/, 'Work on the sidewalk'],
  [/SIGNS\/MARKINGS/, 'Temporary signs'],
];

export const purposeName = (purpose: string): string =>
  PURPOSES.find(([pattern]) => pattern.test(purpose))?.[1] ??
  sentenceCase(purpose);
