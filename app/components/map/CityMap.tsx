import {roundedBox, type Box} from '@city/contract';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDebouncedCallback} from 'use-debounce';
import {layout} from '../../styles/layout';
import {space} from '../../styles/tokens';
import {MapCanvas} from './canvas/MapCanvas';
import type {CanvasProps} from './canvas/types';
import {LayerDrawer} from './LayerDrawer';
import {Legend} from './Legend';
import {MapControls} from './MapControls';
import {MapNotices} from './MapNotices';
import {drawPin} from './model/marks';
import {entriesAt, sharePins, spacedOut, type Entry} from './model/pins';
import {PinSheet} from './PinSheet';
import {useLayers} from './useLayers';

/** A run of drags or pinches asks the server once. */
const SETTLE_MS = 250;

type Props = Pick<CanvasProps, 'focus'>;

export function CityMap({focus}: Props): ReactElement {
  const navigation = useNavigation();
  const [view, setView] = useState<Box>();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [drawerOpen, setDrawerOpen] = useState(false);
  const [tapped, setTapped] = useState<Entry[]>([]);
  const settle = useDebouncedCallback(setView, SETTLE_MS);
  const layers = useLayers(view);
  const shared = useMemo(() => sharePins(layers), [layers]);
  const scale = view ? (view.north - view.south) / height : 0;
  const pins = useMemo(() => spacedOut(shared.pins, scale), [shared, scale]);
  const drawn = useMemo(() => pins.map(drawPin), [pins]);
  const loading = !view || layers.some(({status}) => status === 'loading');
  const openDrawer = (): void => setDrawerOpen(true);
  return (
    <View
      style={layout.fill}
      // A hidden tab has no height.
      onLayout={({nativeEvent}) =>
        setHeight(nativeEvent.layout.height || height)
      }
      testID={loading ? 'map-loading' : 'map-loaded'}>
      <View style={styles.top}>
        <MapControls loading={loading} onOpenLayers={openDrawer} />
        <MapNotices
          layers={layers}
          cut={shared.cut || layers.some(layer => layer.cut)}
          outsideCity={view !== undefined && !roundedBox(view)}
        />
      </View>
      <Legend layers={layers} onPress={openDrawer} />
      <MapCanvas
        focus={focus}
        pins={drawn}
        onViewChange={settle}
        onTap={point => setTapped(entriesAt(point, pins, scale))}
        onOpenAddress={address => navigation.navigate('Report', {address})}
      />
      {drawerOpen && (
        <LayerDrawer layers={layers} onClose={() => setDrawerOpen(false)} />
      )}
      {tapped.length > 0 && (
        <PinSheet entries={tapped} onClose={() => setTapped([])} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Before the map in reading order, so that nobody has to step through 500 pins to reach it.
  top: {
    position: 'absolute',
    zIndex: 1,
    top: space.m,
    left: space.m,
    right: space.m,
    gap: space.s,
    pointerEvents: 'box-none',
  },
});
