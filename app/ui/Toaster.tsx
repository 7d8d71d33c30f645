import type {ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {colors, radius, space} from '../styles/tokens';
import {AppText} from './AppText';

const config: ToastConfig = {
  success: ({text1}) =>
    text1 ? (
      <AppText color={colors.surface} style={styles.toast}>
        {text1}
      </AppText>
    ) : null,
};

export function showToast(text: string): void {
  Toast.show({text1: text});
  AccessibilityInfo.announceForAccessibility(text);
}

export function Toaster(): ReactElement {
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={96}
      visibilityTime={3000}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    backgroundColor: colors.title,
    borderRadius: radius.field,
    overflow: 'hidden',
    marginHorizontal: space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.m,
  },
});
