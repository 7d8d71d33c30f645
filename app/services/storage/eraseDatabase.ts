import {database} from './database';

/**
 * The database's own reset cuts off whatever observes it. So the rows are
 * destroyed first, which observers hear of, and then the adapter starts afresh.
 */
export const eraseDatabase = (): Promise<void> =>
  database.write(async () => {
    const rows = await Promise.all(
      Object.keys(database.schema.tables).map(table =>
        database.get(table).query().fetch(),
      ),
    );
    await database.batch(
      rows.flat().map(row => row.prepareDestroyPermanently()),
    );
    await database.adapter.unsafeResetDatabase();
  });
