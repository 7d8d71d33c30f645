import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {tones, type Tone} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon, type IconName} from '../../ui/Icon';
import type {SectionView} from './model/presentSection';

const NOTHINGS: Partial<
  Record<SectionView['outcome'], {icon: IconName; tone: Tone}>
> = {
  none: {icon: 'circle-off-outline', tone: 'neutral'},
  unpublished: {icon: 'clock-outline', tone: 'accent'},
  uncovered: {icon: 'map-marker-question-outline', tone: 'neutral'},
  unchecked: {icon: 'alert-outline', tone: 'caution'},
};

type Props = {view: SectionView};

export function SectionHeadline({
  view: {outcome, figure, headline, detail, scope},
}: Props): ReactElement {
  const nothing = NOTHINGS[outcome];
  return (
    <View accessible style={layout.tight}>
      <View style={figure ? [layout.wrap, styles.figured] : layout.row}>
        {figure ? (
          <AppText variant="figure">{figure}</AppText>
        ) : (
          nothing && (
            <Icon name={nothing.icon} color={tones[nothing.tone].text} />
          )
        )}
        <AppText variant="lead" style={layout.shrink}>
          {headline}
        </AppText>
      </View>
      {detail ? <AppText>{detail}</AppText> : null}
      <AppText variant="caption">{scope}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({figured: {alignItems: 'baseline'}});
