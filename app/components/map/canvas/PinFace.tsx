import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radius} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {MarkDisc} from '../MarkDisc';
import type {Face} from '../model/marks';

const PIN_SIZE = 38;

type Props = Face & Pick<ViewProps, 'onLayout'>;

export function PinFace({
  badge,
  behind,
  onLayout,
  ...mark
}: Props): ReactElement {
  return (
    <View collapsable={false} onLayout={onLayout} style={styles.face}>
      {behind && <View style={[styles.behind, {backgroundColor: behind}]} />}
      <MarkDisc {...mark} />
      {badge && (
        <AppText
          aria-hidden
          variant="label"
          color={colors.title}
          allowFontScaling={false}
          style={styles.count}>
          {badge}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  behind: {
    position: 'absolute',
    left: 1,
    bottom: 2,
    width: 25,
    height: 25,
    borderRadius: 13,
  },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 15,
    paddingHorizontal: 2,
    fontSize: 10,
    lineHeight: 13,
    textAlign: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.small,
  },
});
