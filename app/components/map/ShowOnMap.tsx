import type {Address} from '@city/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MAP_AVAILABLE} from '../../config/mapAvailable';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';

type Props = {address: Address};

export function ShowOnMap({address}: Props): ReactElement | null {
  const navigation = useNavigation();
  const show = (): void =>
    navigation.navigate(
      'Tabs',
      {screen: 'Map', params: {address}},
      {pop: true},
    );
  return MAP_AVAILABLE ? (
    <Touchable onPress={show} style={[layout.row, styles.link]}>
      <Icon name="map-marker-outline" size={18} color={colors.accentText} />
      <AppText variant="strong" color={colors.accentText}>
        Show on map
      </AppText>
    </Touchable>
  ) : null;
}

const styles = StyleSheet.create({link: {alignSelf: 'flex-start'}});
