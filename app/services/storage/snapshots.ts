import {Q, type Query} from '@nozbe/watermelondb';
import {isSameDay} from 'date-fns/isSameDay';
import {useMemo} from 'react';
import {updateOrUndo} from './batchOrUndo';
import {database} from './database';
import {PlaceModel} from './models/PlaceModel';
import {SnapshotModel} from './models/SnapshotModel';
import {useRows} from './useRows';

export const SNAPSHOTS_KEPT = 60;

type Content = Pick<SnapshotModel, 'payload' | 'incomplete'>;
type Snapshot = Content & Pick<SnapshotModel, 'id' | 'takenAt'>;

const snapshots = database.get<SnapshotModel>(SnapshotModel.table);

/** Newest first. */
export const snapshotsOf = (placeId: string): Query<SnapshotModel> =>
  snapshots.query(Q.where('place_id', placeId), Q.sortBy('taken_at', Q.desc));

const asSnapshot = ({
  id,
  takenAt,
  incomplete,
  payload,
}: SnapshotModel): Snapshot => ({id, takenAt, incomplete, payload});

export const useSnapshots = (placeId: string): Snapshot[] | undefined =>
  useRows(
    useMemo(() => snapshotsOf(placeId), [placeId]),
    asSnapshot,
  );

/** A later report on the same day takes the earlier one's place, unless more of it failed. */
export const keepSnapshot = (
  placeId: string,
  content: Content,
): Promise<void> =>
  database.write(async () => {
    // Fails if the place has just been deleted.
    await database.get(PlaceModel.table).find(placeId);
    const takenAt = Date.now();
    const fill = (row: SnapshotModel): void => {
      Object.assign(row, content, {placeId, takenAt});
    };
    const kept = await snapshotsOf(placeId).fetch();
    const sameDay = kept.find(row => isSameDay(row.takenAt, takenAt));
    if (!sameDay) {
      await database.batch(
        snapshots.prepareCreate(fill),
        ...kept
          .slice(SNAPSHOTS_KEPT - 1)
          .map(row => row.prepareDestroyPermanently()),
      );
    } else if (content.incomplete <= sameDay.incomplete) {
      await updateOrUndo(sameDay, fill);
    }
  });
