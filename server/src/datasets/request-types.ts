import type {RequestTopic} from '@city/contract';
import {sentenceCase} from '../common/text.ts';

type RequestType = {label: string; topic: RequestTopic};

/** The housing department writes its types in capitals: "Plumbing" is another agency's. */
const LABELS: Record<RequestTopic, Record<string, string>> = {
  noise: {
    Noise: 'Noise from construction, alarms or dogs',
    'Noise - Residential': 'Noise from neighbors',
    'Noise - Street/Sidewalk': 'Street noise',
    'Noise - Commercial': 'Noise from businesses',
    'Noise - Vehicle': 'Vehicle noise',
    'Noise - Park': 'Noise in a park',
    'Noise - Helicopter': 'Helicopter noise',
    'Noise - House of Worship': 'Noise from a house of worship',
  },
  housing: {
    'HEAT/HOT WATER': 'No heat or hot water',
    'UNSANITARY CONDITION': 'Pests, mold or filth indoors',
    'PAINT/PLASTER': 'Damaged paint or plaster',
    'WATER LEAK': 'Leaks indoors',
    'DOOR/WINDOW': 'Broken doors or windows',
    'FLOORING/STAIRS': 'Damaged floors or stairs',
    PLUMBING: 'Apartment plumbing',
    ELECTRIC: 'Apartment wiring or power',
    ELEVATOR: 'Apartment building elevators',
    APPLIANCE: 'Broken appliances',
    GENERAL: 'Building upkeep',
    SAFETY: 'Apartment safety',
  },
  vehicles: {
    'Illegal Parking': 'Illegal parking',
    'Blocked Driveway': 'Blocked driveways',
    'Abandoned Vehicle': 'Abandoned vehicles',
    'Derelict Vehicles': 'Junk vehicles',
    Traffic: 'Traffic',
  },
  sanitation: {
    Rodent: 'Rats or mice',
    'Dirty Condition': 'Litter or dirt',
    'Illegal Dumping': 'Illegal dumping',
    'Missed Collection': 'Missed trash pickup',
    'Dead Animal': 'Dead animals',
  },
  streetConditions: {
    'Street Condition': 'Potholes or street damage',
    'Street Light Condition': 'Streetlight problems',
    'Traffic Signal Condition': 'Traffic signal problems',
    'Sidewalk Condition': 'Sidewalk problems',
    'Curb Condition': 'Curb problems',
    'Highway Condition': 'Highway problems',
  },
  other: {
    'Non-Emergency Police Matter': 'Minor police matters',
    'Water System': 'Water mains or hydrants',
    'Food Establishment': 'Restaurant conditions',
  },
};

const KNOWN = new Map(
  Object.entries(LABELS).flatMap(([topic, labels]) =>
    Object.entries(labels).map(([type, label]): [string, RequestType] => [
      type,
      {label, topic: topic as RequestTopic},
    ]),
  ),
);

export const UNTYPED_REQUEST = 'Unspecified';

/** A `complaint_type` in plain words. The city adds types often; a new one keeps its own name. */
export const requestType = (type: string = UNTYPED_REQUEST): RequestType =>
  KNOWN.get(type) ?? {
    label: sentenceCase(type),
    topic: /\bnoise\b/i.test(type) ? 'noise' : 'other',
  };

export const AGENCY_NAMES = new Map<string | undefined, string>([
  ['NYPD', 'Police Department'],
  ['HPD', 'Housing Preservation and Development'],
  ['DOT', 'Department of Transportation'],
  ['DSNY', 'Department of Sanitation'],
  ['DOHMH', 'Health Department'],
  ['DEP', 'Department of Environmental Protection'],
  ['DOB', 'Department of Buildings'],
  ['DHS', 'Department of Homeless Services'],
  ['DPR', 'Parks Department'],
  ['TLC', 'Taxi and Limousine Commission'],
  ['DCWP', 'Consumer and Worker Protection'],
  ['EDC', 'Economic Development Corporation'],
]);
