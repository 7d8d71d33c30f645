import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {floating, radius, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Touchable} from '../../ui/Touchable';
import {MarkDisc} from './MarkDisc';
import {LAYER_NAMES} from './model/layerNames';
import type {LayerState} from './model/layerState';
import {layerMark} from './model/marks';

type Props = {layers: LayerState[]; onPress(): void};

export function Legend({layers, onPress}: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      testID="legend"
      showsHorizontalScrollIndicator={false}
      style={styles.legend}
      contentContainerStyle={styles.content}>
      {layers.map(({key, headline, scopes}) => (
        <Touchable
          key={key}
          onPress={onPress}
          style={[layout.row, styles.pill]}>
          <MarkDisc {...layerMark(key)} />
          <View>
            <AppText variant="strong">
              {LAYER_NAMES[key].title}
              <AppText>{` · ${headline}`}</AppText>
            </AppText>
            {scopes.map(line => (
              <AppText key={line} variant="caption">
                {line}
              </AppText>
            ))}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It leaves the map's credit in view below it.
  legend: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    bottom: space.l,
    maxWidth: '100%',
  },
  content: {gap: space.s, paddingHorizontal: space.m, paddingVertical: space.s},
  pill: {
    ...floating,
    borderRadius: radius.sheet,
    paddingLeft: space.s,
    paddingRight: space.m,
    paddingVertical: 6,
  },
});
