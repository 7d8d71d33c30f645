import {watchSchema, type Watch} from '@city/contract';
import {Q, type Model} from '@nozbe/watermelondb';
import {notifier} from '../push/notifier';
import {alertsOfAreas} from './alerts';
import {batchOrUndo, updateOrUndo} from './batchOrUndo';
import {database} from './database';
import {WatchAreaModel} from './models/WatchAreaModel';
import {useRows} from './useRows';

export type WatchArea = Watch &
  Pick<
    WatchAreaModel,
    'id' | 'placeId' | 'enabled' | 'askedAt' | 'lastCheckedAt' | 'problem'
  >;

const areas = database.get<WatchAreaModel>(WatchAreaModel.table);
const oldestFirst = areas.query(Q.sortBy('created_at'));

const asWatchArea = (row: WatchAreaModel): WatchArea => ({
  id: row.id,
  placeId: row.placeId,
  radiusM: row.radiusM,
  categories: row.categories,
  enabled: row.enabled,
  askedAt: row.askedAt,
  lastCheckedAt: row.lastCheckedAt,
  problem: row.problem,
});

export const useWatchAreas = (): WatchArea[] | undefined =>
  useRows(oldestFirst, asWatchArea);

export const readWatchAreas = async (): Promise<WatchArea[]> =>
  (await oldestFirst.fetch()).map(asWatchArea);

export const findWatchArea = (id: string): Promise<WatchAreaModel> =>
  areas.find(id);

/** Runs `work` as the only writer, unless the area has been deleted. */
export const withWatchArea = (
  id: string,
  work: (area: WatchAreaModel) => Promise<unknown>,
): Promise<void> =>
  database.write(async () => {
    const [area] = await areas.query(Q.where('id', id)).fetch();
    await (area && work(area));
  });

export const changeWatchArea = (
  id: string,
  changes: Partial<WatchAreaModel>,
): Promise<void> =>
  withWatchArea(id, area =>
    updateOrUndo(area, () => Object.assign(area, changes)),
  );

export const addWatchArea = (placeId: string, watch: Watch): Promise<void> =>
  database.write(async () => {
    await areas.create(area =>
      Object.assign(area, watchSchema.parse(watch), {placeId, enabled: true}),
    );
  });

/** The area is due at once, so that whatever it gained gets its baseline. */
export const editWatchArea = (id: string, watch: Watch): Promise<void> =>
  changeWatchArea(id, {...watchSchema.parse(watch), askedAt: 0});

/** It starts afresh: what happens while an area is off raises no alert. */
export const switchWatchArea = (id: string, enabled: boolean): Promise<void> =>
  changeWatchArea(id, {enabled, baselines: {}, askedAt: 0, problem: ''});

/** Call it inside a writer. One batch is one transaction, so the `others` go with the areas and their alerts, or nothing does. */
export async function destroyWatchAreas(
  which: Q.Where,
  others: Model[] = [],
): Promise<void> {
  const rows = await areas.query(which).fetch();
  const alerts = await alertsOfAreas(rows.map(({id}) => id));
  const doomed = [...others, ...rows, ...alerts];
  await batchOrUndo(doomed, () =>
    doomed.map(row => row.prepareDestroyPermanently()),
  );
  await notifier.withdraw(alerts.map(({id}) => id));
}

export const deleteWatchArea = (id: string): Promise<void> =>
  database.write(() => destroyWatchAreas(Q.where('id', id)));
