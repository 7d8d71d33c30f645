import {
  BOROUGH_NAMES,
  streetLine,
  usableBin,
  type Address,
  type ReportPart,
} from '@city/contract';
import {format} from 'date-fns/format';
import {formatInstant} from '../../../common/dates';
import {compact, dotted} from '../../../common/lists';
import type {Reader} from '../../report/model/presenter';
import {sourceLine, type SourceLine} from '../../report/model/sourceLines';
import {
  presentOverview,
  type OverviewView,
} from '../../report/overview/presentOverview';
import {
  documentSection,
  type DocumentSection,
  type GatheredSection,
} from './documentSection';
import {fileName} from './fileName';

export const APP_NAME = 'City Data Explorer';
export const ABOUT =
  'This report counts public records as the city published them. It does not rate a block, a building or a landlord. Records can be late or wrong, so check the linked sources before relying on one. Record times are New York time.';

/** What an export is made from. It holds the chosen sections only, so no other can leak in. */
export type GatheredReport = {
  address: Address;
  /** The name that the place is saved under. */
  label?: string;
  overview?: ReportPart<'overview'>;
  sections: GatheredSection[];
  everyRecord: boolean;
};

/** Everything that an export says. The PDF, the text file and the shared summary only lay it out. */
export type ReportDocument = {
  title: string;
  fileName: string;
  address: string;
  street: string;
  /** Neighborhood, borough, and the numbers that the city files the building under. */
  whereabouts: string;
  label?: string;
  /** When it was made, and how old its data is. */
  dates: string;
  sample: boolean;
  building: OverviewView & {sources: SourceLine[]};
  warnings: string[];
  sections: DocumentSection[];
};

export function reportDocument(
  {address, label, overview, sections: gathered, everyRecord}: GatheredReport,
  reader: Reader,
): ReportDocument {
  const street = streetLine(address.label);
  const building = presentOverview(overview);
  const parts = compact(gathered.map(({part}) => part));
  const [asOf] = parts.map(({fetchedAt}) => fetchedAt).sort();
  const sections = gathered.map(section =>
    documentSection(section, everyRecord, reader),
  );
  return {
    title: `Address report: ${address.label}`,
    fileName: fileName(address, reader.now),
    address: address.label,
    street,
    whereabouts: dotted(
      building.neighborhood,
      address.label.slice(street.length + 1).trim() ||
        BOROUGH_NAMES[address.borough],
      address.bbl && `Tax lot (BBL) ${address.bbl}`,
      usableBin(address.bin) && `Building (BIN) ${address.bin}`,
    ),
    label: label && label !== street ? `Saved as “${label}”` : undefined,
    dates: dotted(
      // The device's own clock, so it names its offset.
      `Made ${format(reader.now, 'MMM d, yyyy, h:mm aaa (O)')}`,
      asOf && `Data as of ${formatInstant(asOf)}`,
    ),
    sample: [overview, ...parts].some(part => part?.sample),
    building: {...building, sources: overview?.sources.map(sourceLine) ?? []},
    warnings: compact(sections.map(({warning}) => warning)),
    sections,
  };
}
