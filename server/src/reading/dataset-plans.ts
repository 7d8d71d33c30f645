import {dayOf, LIFETIME_SEC} from '@city/contract';
import type {Database} from 'better-sqlite3';
import {instantAt, today} from '../common/calendar.ts';
import {digest} from '../common/digest.ts';
import {DATASETS} from '../datasets/catalogue.ts';
import type {Dataset, Span} from '../sources/dataset.ts';
import {Downloader} from '../sources/downloader.ts';
import {spanRequest} from '../sources/soda-requests.ts';
import {atLeast, queryString} from '../sources/soql.ts';
import {SourceError} from '../sources/source-error.ts';
import type {CopyContext, CopyPlan} from '../storage/copy-plan.ts';
import {rowWriter} from './copied-rows.ts';
import {fullnessOf, type DatasetSummary} from './dataset-summary.ts';
import {refuseShrinkage} from './shrinkage.ts';

/** Raise it when the tables change, or the way in which a cell is read. */
const LAYOUT = 2;

const firstYear = ({first}: Span): number => Number(first?.slice(0, 4));

async function build(
  dataset: Dataset,
  db: Database,
  context: CopyContext,
): Promise<DatasetSummary> {
  const {id, copy, date, columns} = dataset;
  const city = new Downloader(context.config);
  const updatedAt = await city.updatedAt(id);
  const request = spanRequest(dataset, today());
  const span = request ? await city.get(request) : {};
  const updatedOn = updatedAt ? dayOf(instantAt(updatedAt * 1000)) : undefined;
  const previous = context.open(planOf(dataset));
  if (!copy) {
    const fullness = fullnessOf(
      await city.count({...dataset, only: undefined}),
      previous?.summary,
    );
    return {span, updatedOn, rowCount: 0, ...fullness};
  }
  const writer = rowWriter(db, dataset);
  const rowCount = await city.everyRow(dataset, {
    select: columns,
    where: date && copy.since && atLeast(date, copy.since(span, today())),
    onPage(rows, done, total) {
      writer.add(rows);
      context.progress(done, total);
    },
  });
  if ((await city.updatedAt(id)) !== updatedAt) {
    throw new SourceError('incomplete', 'it changed during the download');
  }
  // A year-to-date table starts afresh each year.
  const restarted =
    previous && firstYear(span) > firstYear(previous.summary.span);
  if (previous && !restarted && !copy.mayShrink) {
    refuseShrinkage(rowCount, {
      ...previous.summary,
      checkedAt: previous.checkedAt,
    });
  }
  writer.finish();
  return {span, updatedOn, rowCount};
}

export const versionOf =
  ({id}: Dataset): CopyPlan['version'] =>
  async ({config}: CopyContext) =>
    String((await new Downloader(config).updatedAt(id)) ?? Date.now());

function createPlan(dataset: Dataset): CopyPlan<DatasetSummary> {
  const {id, copy, date, key, columns, only} = dataset;
  return {
    name: id,
    module: import.meta.url,
    layout: digest(
      [
        LAYOUT,
        queryString(columns, {where: only}),
        date?.name,
        key?.name,
        Boolean(copy),
      ].join(),
    ),
    checkEverySec:
      copy?.checkEverySec ?? (date ? LIFETIME_SEC.layer : LIFETIME_SEC.section),
    version: copy && versionOf(dataset),
    build: (db, context) => build(dataset, db, context),
  };
}

/** One for each dataset. Of one that is asked live, only its dates and size are kept. */
export const DATASET_PLANS: CopyPlan<DatasetSummary>[] =
  DATASETS.map(createPlan);

export function planOf({id}: Dataset): CopyPlan<DatasetSummary> {
  const plan = DATASET_PLANS.find(({name}) => name === id);
  if (!plan) {
    throw new Error(`${id} is not exported by a file in datasets/`);
  }
  return plan;
}
