import {SECTION_KINDS, type SectionKind} from '@city/contract';
import {useEffect, useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, shadow, space} from '../../styles/tokens';
import {Chip} from '../../ui/Chip';
import {SECTION_NAMES} from './model/sectionNames';

type Props = {current?: SectionKind; onChoose(kind: SectionKind): void};

export function SectionChips({current, onChoose}: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const lefts = useRef<Partial<Record<SectionKind, number>>>({}).current;
  useEffect(() => {
    const left = (current && lefts[current]) ?? 0;
    scroller.current?.scrollTo({x: Math.max(left - 2 * space.xl, 0)});
  }, [current, lefts]);
  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scroller}
        horizontal
        role="tablist"
        aria-label="Sections"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[layout.row, layout.gutters]}>
        {SECTION_KINDS.map(kind => (
          <Chip
            key={kind}
            role="tab"
            label={SECTION_NAMES[kind].short}
            selected={kind === current}
            onPress={() => onChoose(kind)}
            onLayout={({nativeEvent}) => {
              lefts[kind] = nativeEvent.layout.x;
            }}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {...shadow, backgroundColor: colors.surface, paddingVertical: 2},
});
