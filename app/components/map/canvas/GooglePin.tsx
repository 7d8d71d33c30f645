import {memo, useState, type ReactElement} from 'react';
import {Marker} from 'react-native-maps';
import type {DrawnPin} from '../model/marks';
import {PinFace} from './PinFace';

const CENTRE = {x: 0.5, y: 0.5};

type Props = DrawnPin;

function Pin({id, lat, lon, label, ...face}: Props): ReactElement {
  // Google redraws a tracked marker on every frame, so tracking stops once a look is laid out.
  const look = JSON.stringify(face);
  const [drawn, setDrawn] = useState<string>();
  return (
    <Marker
      testID="pin"
      identifier={id}
      accessibilityLabel={label}
      coordinate={{latitude: lat, longitude: lon}}
      anchor={CENTRE}
      tracksViewChanges={drawn !== look}>
      <PinFace key={look} {...face} onLayout={() => setDrawn(look)} />
    </Marker>
  );
}

export const GooglePin = memo(Pin);
