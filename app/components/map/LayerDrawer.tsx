import {LAYER_KEYS} from '@city/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAllowance} from '../../redux/pro';
import {AppText} from '../../ui/AppText';
import {Sheet} from '../../ui/Sheet';
import {LayerChoice} from './LayerChoice';
import {useLayerChoices} from './useLayerChoices';
import type {LiveLayer} from './useLayers';

const NOTES = [
  'The city publishes late, so each time window ends at its source’s newest record. Grades, schools and parking have no window.',
  'A white pin is a passed rat inspection or a closed violation.',
  'Incidents are reports to the police, not a safety rating. Sex crimes are left out, because the police do not publish where they happened.',
];

type Props = {layers: LiveLayer[]; onClose(): void};

export function LayerDrawer({layers, onClose}: Props): ReactElement {
  const {enabled, toggle} = useLayerChoices();
  const allowance = useAllowance('layers');
  return (
    <Sheet title="Layers" onClose={onClose}>
      {allowance < LAYER_KEYS.length && (
        <AppText>{`Choose up to ${allowance} at a time, or all nine with Pro.`}</AppText>
      )}
      <View>
        {LAYER_KEYS.map(key => (
          <LayerChoice
            key={key}
            layerKey={key}
            checked={enabled.includes(key)}
            state={layers.find(layer => layer.key === key)}
            onPress={() => toggle(key)}
          />
        ))}
      </View>
      {NOTES.map(note => (
        <AppText key={note} variant="caption">
          {note}
        </AppText>
      ))}
    </Sheet>
  );
}
