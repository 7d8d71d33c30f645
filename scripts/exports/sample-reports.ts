import {
  PAGE_SIZE,
  PART_SCHEMAS,
  SECTION_KINDS,
  type Address,
  type PartKind,
  type ReportPart,
} from '@city/contract';
import axios, {type AxiosInstance} from 'axios';
import type {GatheredReport} from '../../app/components/export/document/reportDocument.ts';
import {buildingAt} from '../../stand-in/city/buildings.ts';
import {daysAgo} from '../../stand-in/city/days.ts';
import {launch} from '../../stand-in/launch.ts';
import type {Portal} from '../../stand-in/portal/portal.ts';
import {housingViolationRow} from '../../stand-in/tables/housing-violations.table.ts';
import {requestRow} from '../../stand-in/tables/service-requests.table.ts';

const USUAL = '407 MARLOW STREET';
const CROWDED = '402 WEST 34 STREET';
/** Inside the sample city, and far from all of its streets. */
const EMPTY: Address = {
  label: '1 Meadow Path, Staten Island, NY 10314',
  borough: 'SI',
  lat: 40.59,
  lon: -74.17,
};

function crowd(portal: Portal): void {
  const building = buildingAt(CROWDED);
  portal
    .dataset('wvxf-dwi5')
    .add(
      Array.from({length: 1400}, (_, n) =>
        housingViolationRow(building, daysAgo(n + 5)),
      ),
    );
  portal
    .dataset('erm2-nwe9')
    .add(
      Array.from({length: 3000}, (_, n) =>
        requestRow(building, daysAgo((n % 80) + 5)),
      ),
    );
}

async function wholePart<K extends PartKind>(
  server: AxiosInstance,
  kind: K,
  {lat, lon, bbl, bin}: Address,
): Promise<ReportPart<K>> {
  const page = async (offset: number): Promise<ReportPart<K>> => {
    const params = {lat, lon, bbl, bin, offset};
    const {data} = await server.get(`/report/${kind}`, {params});
    return PART_SCHEMAS[kind].parse(data);
  };
  const first = await page(0);
  const items = [...first.items];
  for (let offset = PAGE_SIZE; offset < first.total; offset += PAGE_SIZE) {
    items.push(...(await page(offset)).items);
  }
  return {...first, items};
}

/** Three ten-section reports, as the real server gives them for the sample city. */
export async function sampleReports(): Promise<
  Record<'usual' | 'empty' | 'huge', GatheredReport>
> {
  const city = await launch();
  const server = axios.create({baseURL: city.url, proxy: false});
  const find = async (q: string): Promise<Address> =>
    (await server.get('/geocode', {params: {q}})).data[0];
  const report = async (
    address: Address,
    everyRecord = false,
  ): Promise<GatheredReport> => {
    const sections = [];
    for (const kind of SECTION_KINDS) {
      sections.push({kind, part: await wholePart(server, kind, address)});
    }
    const overview = await wholePart(server, 'overview', address);
    return {address, overview, sections, everyRecord};
  };
  try {
    crowd(city.portal);
    await city.ready();
    return {
      usual: await report(await find(USUAL)),
      empty: await report(EMPTY),
      huge: await report(await find(CROWDED), true),
    };
  } finally {
    await city.stop();
  }
}
