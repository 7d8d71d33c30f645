import type {Outline, Outlines, Point} from '@city/contract';
import * as L from 'leaflet';

export type PlacedName = Point & {name: string};

const NEIGHBORHOOD_ZOOM = 12;
const STREET_ZOOM = 16;
/** In pixels: the least of an area that earns a name, and the room that a name takes. */
const LEAST_SIDE = 40;
const ROOM = {x: 110, y: 52};

/** The middle of the largest piece of an area that is in a part of the screen. */
function spotIn(
  map: L.Map,
  {rings}: Outline,
  frame: L.Bounds,
): L.LatLng | undefined {
  const view = map.getBounds();
  const [largest] = rings
    .filter(ring => view.intersects(ring))
    .map(ring =>
      L.PolyUtil.clipPolygon(
        ring.map(corner => map.latLngToContainerPoint(corner)),
        frame,
      ),
    )
    .filter(corners => corners.length > 2)
    .map(corners => ({corners, size: L.bounds(corners).getSize()}))
    .filter(({size}) => Math.min(size.x, size.y) >= LEAST_SIDE)
    .sort((a, b) => b.size.x * b.size.y - a.size.x * a.size.y);
  return (
    largest &&
    L.PolyUtil.polygonCenter(
      largest.corners.map(corner => map.containerPointToLatLng(corner)),
      L.CRS.EPSG3857,
    )
  );
}

/** Boroughs from afar and neighborhoods from near, leaving out names that would collide. */
export function placeNames(map: L.Map, outlines: Outlines): PlacedName[] {
  const areas =
    map.getZoom() < NEIGHBORHOOD_ZOOM
      ? outlines.boroughs
      : outlines.neighborhoods;
  const screen = L.bounds([0, 0], map.getSize()).pad(-0.06);
  // Close up, the middle of the screen belongs to the address and its pins.
  const top =
    map.getZoom() >= STREET_ZOOM && L.bounds([0, 110], [map.getSize().x, 170]);
  const taken: L.Point[] = [];
  return (areas ?? []).flatMap(area => {
    const spot = (top && spotIn(map, area, top)) || spotIn(map, area, screen);
    if (!spot) {
      return [];
    }
    const at = map.latLngToContainerPoint(spot);
    const collides = taken.some(
      ({x, y}) => Math.abs(x - at.x) < ROOM.x && Math.abs(y - at.y) < ROOM.y,
    );
    if (collides) {
      return [];
    }
    taken.push(at);
    return {name: area.name, lat: spot.lat, lon: spot.lng};
  });
}
