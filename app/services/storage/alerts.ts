import {Q} from '@nozbe/watermelondb';
import {notifier} from '../push/notifier';
import {database} from './database';
import {AlertModel} from './models/AlertModel';
import {useRows} from './useRows';

export const ALERTS_KEPT = 200;

export type AlertContent = Pick<
  AlertModel,
  'category' | 'title' | 'recordId' | 'records' | 'grouped'
>;
type Delivery = Pick<AlertModel, 'watchAreaId' | 'receivedAt' | 'sample'>;
export type Alert = AlertContent & Delivery & {id: string; read: boolean};

/** With an `id`, it replaces that alert. */
export type RaisedAlert = {id?: string; content: AlertContent};

const alerts = database.get<AlertModel>(AlertModel.table);
const newestFirst = alerts.query(
  Q.sortBy('received_at', Q.desc),
  Q.sortBy('grouped'),
);

const asAlert = (row: AlertModel): Alert => ({
  id: row.id,
  watchAreaId: row.watchAreaId,
  category: row.category,
  title: row.title,
  recordId: row.recordId,
  records: row.records,
  grouped: row.grouped,
  sample: row.sample,
  receivedAt: row.receivedAt,
  read: row.read,
});

export const useAlerts = (): Alert[] | undefined =>
  useRows(newestFirst, asAlert);

export const alertsOfAreas = (ids: string[]): Promise<AlertModel[]> =>
  newestFirst.extend(Q.where('watch_area_id', Q.oneOf(ids))).fetch();

/** The changes that add alerts to an area's history, newest first, and drop its oldest. */
export function prepareAlerts(
  history: AlertModel[],
  raised: RaisedAlert[],
  delivery: Delivery,
): AlertModel[] {
  const added = raised.filter(({id}) => !id).length;
  return [
    ...raised.map(({id, content}) => {
      const fill = (row: AlertModel): void => {
        Object.assign(row, content, delivery, {read: false});
      };
      const earlier = history.find(row => row.id === id);
      return earlier?.prepareUpdate(fill) ?? alerts.prepareCreate(fill);
    }),
    ...history
      .slice(ALERTS_KEPT - added)
      .map(row => row.prepareDestroyPermanently()),
  ];
}

export const unannouncedAlerts = async (): Promise<Alert[]> =>
  (await alerts.query(Q.where('announced', false)).fetch()).map(asAlert);

const mark = (ids: string[], marks: Partial<AlertModel>): Promise<void> =>
  database.write(async () => {
    const rows = await alerts.query(Q.where('id', Q.oneOf(ids))).fetch();
    await database.batch(
      rows.map(row => row.prepareUpdate(() => Object.assign(row, marks))),
    );
  });

export const markAnnounced = (id: string): Promise<void> =>
  mark([id], {announced: true});

export async function markRead(ids: string[]): Promise<void> {
  await mark(ids, {read: true, announced: true});
  await notifier.withdraw(ids);
}
