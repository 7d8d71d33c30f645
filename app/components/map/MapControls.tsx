import {TIME_WINDOWS} from '@city/contract';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, floating, space, TOUCH_TARGET} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Chip} from '../../ui/Chip';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';
import {WINDOW_NAMES} from './model/layerNames';
import {useLayerChoices} from './useLayerChoices';

type Props = {loading: boolean; onOpenLayers(): void};

export function MapControls({loading, onOpenLayers}: Props): ReactElement {
  const {enabled, timeWindow, chooseWindow} = useLayerChoices();
  return (
    <View style={styles.controls}>
      <Touchable
        aria-label={`Layers, ${enabled.length} on`}
        onPress={onOpenLayers}
        style={[layout.row, styles.pill, styles.layers]}>
        {loading ? (
          <ActivityIndicator color={colors.accentText} aria-hidden />
        ) : (
          <Icon name="layers-outline" size={20} />
        )}
        <AppText variant="strong">Layers</AppText>
        <AppText variant="strong" color={colors.accentText}>
          {enabled.length}
        </AppText>
      </Touchable>
      <View
        role="radiogroup"
        aria-label="Time filter"
        style={[layout.row, styles.pill, styles.windows]}>
        {TIME_WINDOWS.map(option => (
          <Chip
            key={option}
            label={WINDOW_NAMES[option].short}
            selected={option === timeWindow}
            onPress={() => chooseWindow(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  pill: {...floating, borderRadius: TOUCH_TARGET / 2},
  layers: {paddingHorizontal: space.m},
  windows: {gap: space.xs, paddingHorizontal: 6},
});
