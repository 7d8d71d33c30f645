import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {placeActivated} from '../../redux/activePlace';
import {useAppDispatch} from '../../redux/store';
import {useSavedPlaces} from '../../services/storage/places';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {ListRow} from '../../ui/ListRow';
import {Sheet} from '../../ui/Sheet';

type Props = {onClose(): void};

export function PlaceSheet({onClose}: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const places = useSavedPlaces();
  const search = (): void => {
    onClose();
    navigation.navigate('Search');
  };
  return (
    <Sheet title="Choose a place" onClose={onClose}>
      <View>
        {places?.length === 0 && (
          <AppText>
            You have no saved places yet. Open the report for any address, and
            this tab will follow it.
          </AppText>
        )}
        {places?.map(({id, label, address}) => (
          <ListRow
            key={id}
            icon="bookmark"
            title={label}
            subtitle={address.label}
            onPress={() => {
              dispatch(placeActivated(address));
              onClose();
            }}
          />
        ))}
      </View>
      <Button
        look="secondary"
        icon="magnify"
        label="Search an address"
        onPress={search}
      />
    </Sheet>
  );
}
