import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';

type Props = {title: string; children: ReactNode};

export function SettingsGroup({title, children}: Props): ReactElement {
  return (
    <View role="region" aria-label={title} style={styles.group}>
      <AppText variant="strong" role="heading" color={colors.accentText}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: space.s, paddingBottom: space.m},
});
