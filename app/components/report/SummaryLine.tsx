import type {Address, SectionKind} from '@city/contract';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, space, tones} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Skeleton} from '../../ui/Skeleton';
import {Touchable} from '../../ui/Touchable';
import {SECTION_NAMES} from './model/sectionNames';
import {useSection} from './useSection';

type Props = {
  kind: SectionKind;
  label: string;
  address: Address;
  onPress(): void;
};

export function SummaryLine({
  kind,
  label,
  address,
  onPress,
}: Props): ReactElement {
  const section = useSection(kind, address);
  return (
    <Touchable
      onPress={onPress}
      style={[layout.row, layout.ruled, styles.line]}>
      <Icon name={SECTION_NAMES[kind].icon} color={colors.accentText} />
      <View style={styles.words}>
        <AppText variant="label">{label}</AppText>
        {section.status === 'loading' && (
          <Skeleton label="Loading" lines={[[80, 20]]} />
        )}
        {section.status === 'offline' && (
          <AppText color={colors.secondary}>{section.message}</AppText>
        )}
        {section.status === 'error' && (
          <AppText color={tones.caution.text}>Could not be checked</AppText>
        )}
        {'view' in section && (
          <AppText color={colors.title}>{section.view.line}</AppText>
        )}
      </View>
      <Icon name="chevron-right" size={20} color={colors.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {gap: space.m, paddingVertical: space.m},
  words: {flex: 1, gap: 2},
});
