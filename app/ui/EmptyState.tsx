import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {colors, space} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type Props = {
  icon: IconName;
  title: string;
  advice?: string;
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  advice,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.state} aria-live="polite">
      <View style={styles.disc}>
        <Icon name={icon} size={28} color={colors.accentText} />
      </View>
      <AppText variant="lead" style={layout.centredText}>
        {title}
      </AppText>
      {advice ? (
        <AppText color={colors.secondary} style={layout.centredText}>
          {advice}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {alignItems: 'center', gap: space.s, padding: space.l},
  disc: {
    backgroundColor: colors.accentTint,
    borderRadius: 32,
    padding: space.gutter,
    marginBottom: space.xs,
  },
});
