import type {SectionKind} from '@city/contract';
import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, radius} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Card} from '../../ui/Card';
import {Icon} from '../../ui/Icon';
import {SECTION_NAMES} from './model/sectionNames';
import type {SectionState} from './useSection';

type Props = {
  kind: SectionKind;
  status: SectionState['status'];
  busy?: boolean;
  children: ReactNode;
};

export function SectionFrame({
  kind,
  status,
  busy,
  children,
}: Props): ReactElement {
  const {title, icon} = SECTION_NAMES[kind];
  return (
    <Card role="region" aria-label={title} testID={`section-${kind}-${status}`}>
      <View style={layout.row}>
        <View style={styles.emblem}>
          <Icon name={icon} size={20} color={colors.accentText} />
        </View>
        <AppText variant="heading" role="heading" style={layout.fill}>
          {title}
        </AppText>
        {busy && (
          <ActivityIndicator aria-label="Refreshing" color={colors.accent} />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  emblem: {
    backgroundColor: colors.accentTint,
    borderRadius: radius.small,
    padding: 6,
  },
});
