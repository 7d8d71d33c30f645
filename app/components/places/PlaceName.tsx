import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {SavedPlace} from '../../services/storage/places';
import {colors} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';

type Props = {place: SavedPlace};

export function PlaceName({place}: Props): ReactElement {
  return (
    <View>
      <AppText variant="lead">{place.label}</AppText>
      <AppText color={colors.secondary}>{place.address.label}</AppText>
    </View>
  );
}
