import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../styles/layout';
import {colors, COLUMN_WIDTH, radius, space} from '../styles/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {useDeliberatePress} from './useDeliberatePress';

type Props = {
  title: string;
  onClose(): void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** While it holds typed text, a tap outside only puts the keyboard away. */
  typedIn?: boolean;
  children: ReactNode;
};

/** The app's one bottom sheet. It is open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  footer,
  typedIn,
  children,
}: Props): ReactElement {
  const {bottom} = useSafeAreaInsets();
  // A modal would cover a screen opened from it, such as the Paywall.
  const focused = useIsFocused();
  const tapOutside = useDeliberatePress(() =>
    typedIn ? Keyboard.dismiss() : onClose(),
  );
  return (
    <Modal
      visible={focused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="outside-sheet"
          onPress={tapOutside}
          style={styles.outside}
        />
        <View style={[styles.sheet, {paddingBottom: bottom}]}>
          <View style={[layout.row, styles.bar]}>
            <AppText variant="title" role="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={[layout.page, layout.ruled]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  outside: {flex: 1, minHeight: 96},
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  bar: {
    paddingLeft: space.gutter,
    paddingRight: space.xs,
    paddingVertical: space.s,
  },
  content: {
    gap: space.m,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
  },
});
