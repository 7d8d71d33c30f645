import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {colors, space} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A control of its own at the row's end, in place of the chevron. */
  accessory?: ReactNode;
  onPress(): void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  accessory,
  onPress,
}: Props): ReactElement {
  return (
    <View style={[layout.row, styles.row]}>
      <Touchable onPress={onPress} style={[layout.row, styles.main]}>
        {icon && <Icon name={icon} color={colors.accentText} />}
        <View style={layout.fill}>
          <AppText variant="lead">{title}</AppText>
          {subtitle ? (
            <AppText color={colors.secondary}>{subtitle}</AppText>
          ) : null}
        </View>
        {!accessory && <Icon name="chevron-right" color={colors.secondary} />}
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {borderBottomWidth: 1, borderBottomColor: colors.rule},
  main: {flex: 1, gap: space.m, paddingVertical: space.m},
});
