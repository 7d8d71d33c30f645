import {CITY_BOX} from '@city/contract';
import * as L from 'leaflet';
import {useEffect, useEffectEvent, useState, type RefObject} from 'react';
import type {CanvasProps} from '../types';
import 'leaflet/dist/leaflet.css';
import './map.css';

const CITY = L.latLngBounds(
  [CITY_BOX.south, CITY_BOX.west],
  [CITY_BOX.north, CITY_BOX.east],
);

function createMap(frame: HTMLElement): L.Map {
  const map = L.map(frame, {
    minZoom: 9,
    maxZoom: 20,
    zoomSnap: 0.25,
    maxBounds: CITY.pad(1),
    zoomControl: false,
    trackResize: false,
    renderer: L.canvas({padding: 0.5}),
  });
  map.attributionControl.setPrefix('Outlines: NYC City Planning · Leaflet');
  return map
    .addControl(L.control.zoom({position: 'bottomright'}))
    .fitBounds(CITY);
}

export function useLeafletMap(
  frame: RefObject<HTMLElement | null>,
  {onViewChange, onTap}: Pick<CanvasProps, 'onViewChange' | 'onTap'>,
): L.Map | undefined {
  const [ready, setReady] = useState<L.Map>();
  const moved = useEffectEvent((view: L.LatLngBounds) =>
    onViewChange({
      south: view.getSouth(),
      west: view.getWest(),
      north: view.getNorth(),
      east: view.getEast(),
    }),
  );
  const tapped = useEffectEvent(({lat, lng}: L.LatLng) =>
    onTap({lat, lon: lng}),
  );
  useEffect(() => {
    const element = frame.current as HTMLElement;
    const map = createMap(element);
    map.on('moveend', () => moved(map.getBounds()));
    map.on('click', ({latlng}) => tapped(latlng));
    // A hidden tab has no size, and its map stays as it was left.
    const sizes = new ResizeObserver(() => {
      if (element.clientHeight > 0) {
        moved(map.invalidateSize().getBounds());
      }
    });
    sizes.observe(element);
    setReady(map);
    return () => {
      sizes.disconnect();
      map.remove();
    };
  }, [frame]);
  return ready;
}
