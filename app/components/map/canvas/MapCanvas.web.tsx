import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {mapColors, space} from '../../../styles/tokens';
import {Banner} from '../Banner';
import {AddressFlag} from './AddressFlag';
import {AreaNames} from './leaflet/AreaNames';
import {LeafletMarker} from './leaflet/LeafletMarker';
import {LeafletPin} from './leaflet/LeafletPin';
import {useLeafletMap} from './leaflet/useLeafletMap';
import {useOutlines} from './leaflet/useOutlines';
import type {CanvasProps} from './types';

const FEW_BLOCKS_ZOOM = 17;
const FRAME = {flex: 1, zIndex: 0, background: mapColors.water};

export function MapCanvas({
  focus,
  pins,
  onOpenAddress,
  ...listeners
}: CanvasProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const map = useLeafletMap(frame, listeners);
  const {outlines, failed, retry} = useOutlines(map);
  useEffect(() => {
    if (focus) {
      const {lat, lon} = focus.address;
      map?.setView([lat, lon], FEW_BLOCKS_ZOOM, {animate: false});
    }
  }, [map, focus]);
  return (
    <>
      <div ref={frame} role="region" aria-label="City map" style={FRAME} />
      {map && outlines && <AreaNames map={map} outlines={outlines} />}
      {map && pins.map(pin => <LeafletPin key={pin.id} map={map} {...pin} />)}
      {map && focus && (
        <LeafletMarker
          map={map}
          kind="flag"
          lat={focus.address.lat}
          lon={focus.address.lon}
          label={focus.address.label}
          onPress={() => onOpenAddress(focus.address)}>
          <AddressFlag address={focus.address} />
        </LeafletMarker>
      )}
      {failed && (
        <View style={styles.failure}>
          <Banner
            text="The city’s outlines could not be loaded."
            action={{label: 'Try again', onPress: retry}}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Above the legend, and clear of the zoom buttons.
  failure: {position: 'absolute', left: space.m, right: 68, bottom: 112},
});
