import type {GovTopic} from '@city/contract';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Touchable} from '../../ui/Touchable';

export type Segment = GovTopic | 'representatives';

const SEGMENTS: [Segment, string][] = [
  ['hearings', 'Hearings'],
  ['decisions', 'Decisions/Policy'],
  ['representatives', 'Representatives'],
];

type Props = {current: Segment; onChoose(segment: Segment): void};

export function Segments({current, onChoose}: Props): ReactElement {
  return (
    <View role="tablist" style={styles.segments}>
      {SEGMENTS.map(([segment, label]) => (
        <Touchable
          key={segment}
          role="tab"
          aria-selected={segment === current}
          onPress={() => onChoose(segment)}
          style={styles.segment}>
          <AppText
            variant="strong"
            color={segment === current ? colors.title : colors.secondary}>
            {label}
          </AppText>
          {segment === current && <View style={styles.underline} />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
  },
});
