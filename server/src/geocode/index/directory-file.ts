import {pipeline} from 'node:stream/promises';
import {parse} from 'csv-parse';
import unzipper from 'unzipper';
import {addressDirectory} from '../../datasets/addresses.source.ts';
import type {CityClient} from '../../sources/city-client.ts';
import {SourceError} from '../../sources/source-error.ts';

const PATIENCE_MS = 300_000;
const COLUMNS = [
  'boro',
  'bin',
  'lhnd',
  'hhnd',
  'stname',
  'addrtype',
  'parity',
  'zipcode',
] as const;
/** Real and vanity addresses. The other types are place names and stand-ins for empty frontage. */
const ADDRESS_TYPES = ['', 'V'];

/** `lhnd` and `hhnd` are the low and the high house number. `parity` is 0 for a range with odd and even numbers. */
type DirectoryRow = Record<(typeof COLUMNS)[number], string>;

function wantedColumns(header: string[]): (string | false)[] {
  const names = header.map(
    name => COLUMNS.find(wanted => wanted === name.toLowerCase()) ?? false,
  );
  if (!COLUMNS.every(name => names.includes(name))) {
    throw new SourceError('changed', 'its columns have changed');
  }
  return names;
}

/** Downloads the Property Address Directory and hands over its address ranges one by one. */
export async function readDirectory(
  client: CityClient,
  onRow: (row: DirectoryRow) => void,
): Promise<void> {
  const zip = await client.get(
    addressDirectory.download,
    AbortSignal.timeout(PATIENCE_MS),
    response => response.arrayBuffer(),
  );
  const {files} = await unzipper.Open.buffer(Buffer.from(zip));
  const file = files.find(({path}) => /bobaadr\.txt$/i.test(path));
  if (!file) {
    throw new SourceError('changed', 'it has no address file');
  }
  await pipeline(
    file.stream(),
    parse({
      columns: wantedColumns,
      bom: true,
      skipEmptyLines: true,
      relaxQuotes: true,
    }),
    async (rows: AsyncIterable<DirectoryRow>) => {
      for await (const row of rows) {
        if (ADDRESS_TYPES.includes(row.addrtype.trim())) {
          onRow(row);
        }
      }
    },
  );
}
