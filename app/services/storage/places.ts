import {siteKey, type Address} from '@city/contract';
import {Q} from '@nozbe/watermelondb';
import {z} from 'zod';
import {allowance, allows} from '../billing/gates';
import {updateOrUndo} from './batchOrUndo';
import {database} from './database';
import {PlaceModel} from './models/PlaceModel';
import {snapshotsOf} from './snapshots';
import {useRows} from './useRows';
import {destroyWatchAreas} from './watchAreas';

export const LABEL_MAX_CHARS = 40;

export const labelSchema = z
  .string()
  .trim()
  .min(1, 'Give this place a name.')
  .refine(
    label => [...label].length <= LABEL_MAX_CHARS,
    `A name can have up to ${LABEL_MAX_CHARS} characters.`,
  );

export type SavedPlace = {
  id: string;
  label: string;
  address: Address;
  createdAt: number;
};

const places = database.get<PlaceModel>(PlaceModel.table);
const newestFirst = places.query(Q.sortBy('created_at', Q.desc));

const asSavedPlace = ({
  id,
  label,
  address,
  borough,
  lat,
  lon,
  bbl,
  bin,
  createdAt,
}: PlaceModel): SavedPlace => ({
  id,
  label,
  address: {
    label: address,
    borough,
    lat,
    lon,
    bbl: bbl ?? undefined,
    bin: bin ?? undefined,
  },
  createdAt,
});

/** Nothing until the database has answered. */
export const useSavedPlaces = (): SavedPlace[] | undefined =>
  useRows(newestFirst, asSavedPlace);

export const readPlace = async (id: string): Promise<SavedPlace> =>
  asSavedPlace(await places.find(id));

export const placeAt = (
  saved: SavedPlace[],
  address: Address,
): SavedPlace | undefined =>
  saved.find(place => siteKey(place.address) === siteKey(address));

export const placeLimitMessage = (isPro: boolean): string =>
  `You can save up to ${allowance('places', isPro)} places${isPro ? '' : ' without Pro'}. Delete one to make room.`;

export class PlaceLimitError extends Error {}

/** Saving an address again renames it, which no limit prevents. */
export const savePlace = (
  address: Address,
  label: string,
  isPro = false,
): Promise<void> =>
  database.write(async () => {
    const name = labelSchema.parse(label);
    const fill = (place: PlaceModel): void => {
      const {borough, lat, lon, bbl, bin} = address;
      Object.assign(place, {
        borough,
        lat,
        lon,
        bbl,
        bin,
        address: address.label,
        label: name,
      });
    };
    const saved = (await newestFirst.fetch()).map(asSavedPlace);
    const known = placeAt(saved, address);
    if (!known && !allows('places', isPro, saved.length + 1)) {
      throw new PlaceLimitError(placeLimitMessage(isPro));
    }
    await (known
      ? updateOrUndo(await places.find(known.id), fill)
      : places.create(fill));
  });

/** With its watch areas, their seen ids and alerts, and its past reports. */
export const deletePlace = (id: string): Promise<void> =>
  database.write(async () =>
    destroyWatchAreas(Q.where('place_id', id), [
      await places.find(id),
      ...(await snapshotsOf(id).fetch()),
    ]),
  );
