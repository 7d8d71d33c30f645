import type {Outlines} from '@city/contract';
import type * as L from 'leaflet';
import {useEffect, useState, type ReactElement} from 'react';
import {layout} from '../../../../styles/layout';
import {AppText} from '../../../../ui/AppText';
import {LeafletMarker} from './LeafletMarker';
import {placeNames, type PlacedName} from './placeNames';

type Props = {map: L.Map; outlines: Outlines};

export function AreaNames({map, outlines}: Props): ReactElement[] {
  const [names, setNames] = useState<PlacedName[]>([]);
  useEffect(() => {
    const place = (): void => setNames(placeNames(map, outlines));
    place();
    map.on('moveend', place);
    return () => {
      map.off('moveend', place);
    };
  }, [map, outlines]);
  return names.map(({name, ...point}) => (
    <LeafletMarker key={name} map={map} kind="name" {...point}>
      <AppText variant="label" style={layout.centredText}>
        {name}
      </AppText>
    </LeafletMarker>
  ));
}
