import type {SourceInfo} from '@city/contract';
import {today} from '../common/calendar.ts';
import {isDataset, type Dataset} from '../sources/dataset.ts';
import type {Downloader} from '../sources/downloader.ts';
import {
  metadataRequest,
  rowsRequest,
  spanRequest,
  type SourceRequest,
} from '../sources/soda-requests.ts';
import {isNull, not} from '../sources/soql.ts';

export type Finding = {subject: string; differences: string[]; remark?: string};

type Source = SourceInfo & {
  request?: SourceRequest<unknown>;
  download?: string;
};
type Outcome = Omit<Finding, 'subject'>;

const SAMPLE_ROWS = 100;

async function columnDifferences(
  city: Downloader,
  dataset: Dataset,
): Promise<string[]> {
  const {columns} = await city.get(metadataRequest(dataset.id));
  return Object.values(dataset.columns).flatMap(
    ({name, type: {portalTypes}}) => {
      const actual = columns.find(
        ({fieldName}) => fieldName === name,
      )?.dataTypeName;
      if (!actual) {
        return [`column ${name} is missing`];
      }
      return portalTypes.includes(actual)
        ? []
        : [`column ${name} is ${actual}, not ${portalTypes.join(' or ')}`];
    },
  );
}

async function examineDataset(
  city: Downloader,
  dataset: Dataset,
): Promise<Outcome> {
  const differences = await columnDifferences(city, dataset);
  if (differences.length > 0) {
    return {differences};
  }
  const request = spanRequest(dataset, today());
  const [span, {rows}] = await Promise.all([
    request && city.get(request),
    city.get(
      rowsRequest(dataset, dataset.columns, {
        where: dataset.date && not(isNull(dataset.date)),
        limit: SAMPLE_ROWS,
      }),
    ),
  ]);
  return {
    differences,
    remark:
      rows.length === 0
        ? 'it has no rows'
        : span?.last && `newest record ${span.last}`,
  };
}

async function examine(city: Downloader, source: Source): Promise<Outcome> {
  const {request, download} = source;
  if (isDataset(source)) {
    return examineDataset(city, source);
  }
  if (request) {
    await city.get(request);
  } else if (download) {
    await city.client.get(download, AbortSignal.timeout(60_000), async reply =>
      reply.body?.cancel(),
    );
  }
  const unread = download
    ? 'it answers; the file was not read'
    : 'bundled with the server';
  return {differences: [], remark: request ? undefined : unread};
}

/** Compares one source with what the code expects of it. */
export async function examineSource(
  city: Downloader,
  source: SourceInfo,
): Promise<Finding> {
  const outcome = await examine(city, source).catch((error: Error) => ({
    differences: [error.message],
  }));
  return {subject: `${source.id} ${source.name}`, ...outcome};
}
