import type {Point} from '@city/contract';
import * as L from 'leaflet';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {createPortal} from 'react-dom';

const HEIGHTS = {name: -10_000, pin: 0, flag: 10_000};

type Props = Point & {
  map: L.Map;
  /** Chooses its class in map.css, and what it lies above. */
  kind: keyof typeof HEIGHTS;
  /** Makes it a button of this name. */
  label?: string;
  onPress?(): void;
  children: ReactNode;
};

/** Holds the app's own components at a point on the map. */
export function LeafletMarker({
  map,
  kind,
  lat,
  lon,
  label,
  onPress,
  children,
}: Props): ReactNode {
  const [content] = useState(() => document.createElement('div'));
  const press = useEffectEvent(() => onPress?.());
  useEffect(() => {
    const className = `map-${kind}`;
    const marker = L.marker([lat, lon], {
      icon: L.divIcon({html: content, className, iconSize: undefined}),
      title: label,
      interactive: Boolean(label),
      keyboard: Boolean(label),
      autoPanOnFocus: false,
      zIndexOffset: HEIGHTS[kind],
    })
      .on('click', () => press())
      .on('keypress', ({originalEvent: {key}}) => {
        if (key === 'Enter' || key === ' ') {
          press();
        }
      })
      .addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, kind, lat, lon, label, content]);
  return createPortal(children, content);
}
