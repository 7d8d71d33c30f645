import {readdirSync} from 'node:fs';
import {sourceInfoSchema, type SourceInfo} from '@city/contract';
import {uniqueBy} from '../common/collections.ts';
import {isDataset, type Dataset} from '../sources/dataset.ts';

const folder = new URL('.', import.meta.url);
const files = readdirSync(folder).filter(name => /\.source\.[jt]s$/.test(name));
const modules: object[] = await Promise.all(
  files.sort().map(name => import(new URL(name, folder).href)),
);

/** Everything that a `*.source.ts` file here exports, so adding a source takes one file. */
export const SOURCES: SourceInfo[] = uniqueBy(
  modules
    .flatMap(module => Object.values(module).flat())
    .filter(
      (value): value is SourceInfo => sourceInfoSchema.safeParse(value).success,
    ),
  source => source.id,
);

export const DATASETS: Dataset[] = SOURCES.filter(isDataset);
