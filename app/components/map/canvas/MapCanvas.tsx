import {CITY_BOX, type Box, type Point} from '@city/contract';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapStyleElement,
  type Region,
} from 'react-native-maps';
import {layout} from '../../../styles/layout';
import {AddressFlag} from './AddressFlag';
import {GooglePin} from './GooglePin';
import type {CanvasProps} from './types';

const FLAG = 'address';
const FEW_BLOCKS_DEGREES = 0.005;

/** Google's own pins for shops and sights would pass for ours. */
const QUIET: MapStyleElement[] = [
  {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
];

const WHOLE_CITY: Region = {
  latitude: (CITY_BOX.south + CITY_BOX.north) / 2,
  longitude: (CITY_BOX.west + CITY_BOX.east) / 2,
  latitudeDelta: CITY_BOX.north - CITY_BOX.south,
  longitudeDelta: CITY_BOX.east - CITY_BOX.west,
};

const regionAround = ({lat, lon}: Point): Region => ({
  latitude: lat,
  longitude: lon,
  latitudeDelta: FEW_BLOCKS_DEGREES,
  longitudeDelta: FEW_BLOCKS_DEGREES,
});

const boxOf = (region: Region): Box => ({
  south: region.latitude - region.latitudeDelta / 2,
  north: region.latitude + region.latitudeDelta / 2,
  west: region.longitude - region.longitudeDelta / 2,
  east: region.longitude + region.longitudeDelta / 2,
});

export function MapCanvas({
  focus,
  pins,
  onViewChange,
  onTap,
  onOpenAddress,
}: CanvasProps): ReactElement {
  const map = useRef<MapView>(null);
  const [start] = useState(focus ? regionAround(focus.address) : WHOLE_CITY);
  const visible = useIsFocused();
  const reached = useRef(focus);
  useEffect(() => {
    onViewChange(boxOf(start));
  }, [start, onViewChange]);
  useEffect(() => {
    if (focus && visible && focus !== reached.current) {
      reached.current = focus;
      map.current?.animateToRegion(regionAround(focus.address));
    }
  }, [focus, visible]);
  const tap = ({latitude, longitude}: LatLng): void =>
    onTap({lat: latitude, lon: longitude});
  return (
    <MapView
      ref={map}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={layout.fill}
      initialRegion={start}
      customMapStyle={QUIET}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={region => onViewChange(boxOf(region))}
      onPress={({nativeEvent: {action, coordinate}}) =>
        action !== 'marker-press' && tap(coordinate)
      }
      onMarkerPress={({nativeEvent: {id, coordinate}}) =>
        focus && id === FLAG ? onOpenAddress(focus.address) : tap(coordinate)
      }>
      {pins.map(pin => (
        <GooglePin key={pin.id} {...pin} />
      ))}
      {focus && (
        <Marker
          key={focus.address.label}
          identifier={FLAG}
          accessibilityLabel={focus.address.label}
          coordinate={{
            latitude: focus.address.lat,
            longitude: focus.address.lon,
          }}
          zIndex={1}>
          <AddressFlag address={focus.address} />
        </Marker>
      )}
    </MapView>
  );
}
