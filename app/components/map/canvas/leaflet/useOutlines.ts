import type {Outline, Outlines} from '@city/contract';
import {useQuery} from '@tanstack/react-query';
import * as L from 'leaflet';
import {useEffect} from 'react';
import {outlinesQuery} from '../../../../services/api/layers';
import {mapColors} from '../../../../styles/tokens';

type Drawing = {outlines?: Outlines; failed: boolean; retry(): void};

const LAND = {
  fillColor: mapColors.land,
  fillOpacity: 1,
  color: mapColors.border,
};
const SHORE = {fill: false, color: mapColors.shore};

const shapes = (areas: Outline[] = [], style: L.PathOptions): L.Polygon[] =>
  areas.map(({rings}) =>
    L.polygon(
      rings.map(ring => [ring]),
      {...style, weight: 1, interactive: false},
    ),
  );

/** Draws the city's boroughs and neighborhoods in place of map tiles. */
export function useOutlines(map: L.Map | undefined): Drawing {
  const {data, isFetching, refetch} = useQuery(outlinesQuery);
  const outlines = data?.value;
  useEffect(() => {
    if (!map || !outlines) {
      return undefined;
    }
    const drawing = L.layerGroup([
      ...shapes(outlines.boroughs, LAND),
      ...shapes(outlines.neighborhoods, LAND),
      ...shapes(outlines.boroughs, SHORE),
    ]).addTo(map);
    return () => {
      drawing.remove();
    };
  }, [map, outlines]);
  const whole = outlines?.boroughs && outlines.neighborhoods;
  return {outlines, failed: !whole && !isFetching, retry: refetch};
}
