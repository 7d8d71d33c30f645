import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {compact, listed} from '../../common/lists';
import {noAnswer, offlineSince} from '../../common/wording';
import {useOnline} from '../../services/useOnline';
import {colors, radius, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Banner} from './Banner';
import {LAYER_NAMES} from './model/layerNames';
import {useLayerChoices} from './useLayerChoices';
import type {LiveLayer} from './useLayers';

type Props = {layers: LiveLayer[]; cut: boolean; outsideCity: boolean};

const naming = (problem: string, layers: LiveLayer[]): string | false =>
  layers.length > 0 &&
  `${problem}: ${listed(layers.map(({key}) => LAYER_NAMES[key].title))}`;

export function MapNotices({layers, cut, outsideCity}: Props): ReactElement {
  const online = useOnline();
  const {enabled} = useLayerChoices();
  const having = (wanted: LiveLayer['status']): LiveLayer[] =>
    layers.filter(({status}) => status === wanted);
  const offline = having('offline');
  const [oldest] = compact(
    (online ? offline : layers).map(({asOf}) => asOf),
  ).sort();
  const problems = compact([
    oldest && offlineSince(oldest),
    naming(
      noAnswer(online),
      offline.filter(({asOf}) => !asOf),
    ),
    naming('Could not be checked', having('failed')),
    naming('Incomplete or out of date', having('flawed')),
  ]);
  const retry = (): void =>
    layers.forEach(layer => layer.status !== 'ok' && layer.retry());
  const [hint] = compact([
    outsideCity && 'The map covers New York City only',
    enabled.length === 0 && 'Turn on a layer to see records',
    cut && 'Zoom in to see all',
  ]);
  return (
    <>
      {problems.length > 0 && (
        <Banner
          tone="caution"
          icon={!online || offline.length > 0 ? 'cloud-off-outline' : undefined}
          text={problems.join('. ')}
          action={online ? {label: 'Retry', onPress: retry} : undefined}
        />
      )}
      {hint && (
        <AppText
          variant="strong"
          color={colors.surface}
          aria-live="polite"
          style={styles.hint}>
          {hint}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.title,
    borderRadius: radius.card,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
  },
});
