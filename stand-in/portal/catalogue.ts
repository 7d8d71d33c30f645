import {readdirSync} from 'node:fs';
import type {Publication, Table} from './table.ts';

const folder = new URL('../tables/', import.meta.url);
const files = readdirSync(folder).filter(name => name.endsWith('.table.ts'));
const modules: object[] = await Promise.all(
  files.map(name => import(new URL(name, folder).href)),
);
const exported: Partial<Table & Publication>[] = modules.flatMap(module =>
  Object.values(module).flat(),
);

export const TABLES = exported.filter((value): value is Table =>
  Boolean(value.generate),
);
export const PUBLICATIONS = exported.filter((value): value is Publication =>
  Boolean(value.contentType),
);
