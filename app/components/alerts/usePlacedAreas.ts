import {useSavedPlaces, type SavedPlace} from '../../services/storage/places';
import {useWatchAreas, type WatchArea} from '../../services/storage/watchAreas';

export type PlacedArea = WatchArea & {place: SavedPlace};

/** Nothing until the database has answered. */
export function usePlacedAreas(): PlacedArea[] | undefined {
  const places = useSavedPlaces();
  const areas = useWatchAreas();
  return (
    places &&
    areas?.flatMap(area => {
      const place = places.find(({id}) => id === area.placeId);
      return place ? {...area, place} : [];
    })
  );
}
