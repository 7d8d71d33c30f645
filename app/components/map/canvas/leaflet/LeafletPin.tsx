import * as L from 'leaflet';
import {memo, type ReactElement} from 'react';
import type {DrawnPin} from '../../model/marks';
import {PinFace} from '../PinFace';
import {LeafletMarker} from './LeafletMarker';

type Props = DrawnPin & {map: L.Map};

function Pin({map, lat, lon, label, ...face}: Props): ReactElement {
  return (
    <LeafletMarker
      {...{map, lat, lon, label}}
      kind="pin"
      onPress={() => map.fire('click', {latlng: L.latLng(lat, lon)})}>
      <PinFace {...face} />
    </LeafletMarker>
  );
}

export const LeafletPin = memo(Pin);
