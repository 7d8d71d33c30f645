import type {LayerKey} from '@city/contract';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {CheckMark} from '../../ui/CheckMark';
import {Notice} from '../../ui/Notice';
import {Touchable} from '../../ui/Touchable';
import {MarkDisc} from './MarkDisc';
import {LAYER_NAMES} from './model/layerNames';
import {layerMark} from './model/marks';
import type {LiveLayer} from './useLayers';

type Props = {
  layerKey: LayerKey;
  checked: boolean;
  state?: LiveLayer;
  onPress(): void;
};

export function LayerChoice({
  layerKey,
  checked,
  state,
  onPress,
}: Props): ReactElement {
  const {title, about} = LAYER_NAMES[layerKey];
  return (
    <View style={[layout.ruled, layout.tight, styles.choice]}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        onPress={onPress}
        style={layout.row}>
        <MarkDisc {...layerMark(layerKey)} />
        <View style={layout.fill}>
          <AppText variant="strong">
            {title}
            {state && <AppText>{` · ${state.headline}`}</AppText>}
          </AppText>
          <AppText variant="caption">
            {[about, ...(state?.scopes ?? [])].join('\n')}
          </AppText>
        </View>
        <CheckMark checked={checked} />
      </Touchable>
      {state && state.problems.length > 0 && (
        <Notice
          tone="caution"
          text={state.problems.join(' ')}
          action={{label: 'Retry', onPress: state.retry}}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {paddingVertical: space.xs},
});
