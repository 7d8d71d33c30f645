import type {Model} from '@nozbe/watermelondb';
import {database} from './database';

/**
 * One transaction, inside a writer. WatermelonDB changes its rows in memory first
 * and leaves them so when the write fails, so `touched` are then put back.
 */
export async function batchOrUndo(
  touched: Model[],
  prepare: () => Model[],
): Promise<void> {
  const before = touched.map(row => ({...row._raw}));
  try {
    await database.batch(prepare());
  } catch (error) {
    touched.forEach((row, index) => Object.assign(row._raw, before[index]));
    throw error;
  }
}

export const updateOrUndo = <Row extends Model>(
  row: Row,
  change: (row: Row) => void,
): Promise<void> => batchOrUndo([row], () => [row.prepareUpdate(change)]);
