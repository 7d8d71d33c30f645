import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {dotted} from '../../common/lists';
import {alertHeading, CATEGORIES} from '../../notifications/categories';
import type {Alert} from '../../services/storage/alerts';
import type {SavedPlace} from '../../services/storage/places';
import {layout} from '../../styles/layout';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Badge} from '../../ui/Badge';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';
import {formatMoment} from './formatMoment';

type Props = {alert: Alert; place: SavedPlace};

export function AlertRow({alert, place}: Props): ReactElement {
  const navigation = useNavigation();
  const {id, category, title, records, grouped, receivedAt, read} = alert;
  const address = !grouped && records[0]?.address;
  return (
    <Touchable
      testID="alert"
      onPress={() => navigation.navigate('Alert', {id})}
      style={[layout.row, layout.ruled, styles.row]}>
      <Icon
        name={grouped ? 'format-list-bulleted' : CATEGORIES[category].icon}
        color={read ? colors.secondary : colors.accentText}
      />
      <View style={layout.fill}>
        <AppText variant="label">{alertHeading(alert, place)}</AppText>
        <AppText variant={read ? 'body' : 'strong'} numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption">
          {dotted(address, formatMoment(receivedAt))}
        </AppText>
      </View>
      {read ? (
        <Icon name="chevron-right" color={colors.secondary} />
      ) : (
        <Badge text="Unread" tone="accent" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: space.m, paddingVertical: space.m},
});
