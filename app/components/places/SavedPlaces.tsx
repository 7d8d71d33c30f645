import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSavedPlaces} from '../../services/storage/places';
import {AppText} from '../../ui/AppText';
import {ListRow} from '../../ui/ListRow';

type Props = {whenEmpty?: ReactElement};

export function SavedPlaces({whenEmpty}: Props): ReactElement | null {
  const navigation = useNavigation();
  const places = useSavedPlaces();
  if (!places || (places.length === 0 && !whenEmpty)) {
    return null;
  }
  return (
    <View role="region" aria-label="Saved places">
      <AppText variant="heading" role="heading">
        Saved places
      </AppText>
      {places.length === 0 && whenEmpty}
      {places.map(({id, label, address}) => (
        <ListRow
          key={id}
          icon="bookmark"
          title={label}
          subtitle={address.label}
          onPress={() => navigation.navigate('Report', {address})}
        />
      ))}
    </View>
  );
}
