import {RADIUS_M, type Watch} from '@city/contract';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSavedPlaces, type SavedPlace} from '../../services/storage/places';
import {addWatchArea} from '../../services/storage/watchAreas';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {ListRow} from '../../ui/ListRow';
import {Sheet} from '../../ui/Sheet';
import {askForNotifications} from './permission';
import {WatchForm} from './WatchForm';

/** 311 is left for the user to add: on a busy block it alone fills a day's alerts. */
const SUGGESTED: Watch = {
  radiusM: RADIUS_M.block,
  categories: ['violations', 'streetConditions', 'permits', 'crime'],
};

type Props = {onClose(): void};

export function AddAreaSheet({onClose}: Props): ReactElement {
  const navigation = useNavigation();
  const places = useSavedPlaces();
  const [chosen, setChosen] = useState<SavedPlace>();
  const place = places?.length === 1 ? places[0] : chosen;
  return (
    <Sheet title="New watch area" onClose={onClose}>
      {places?.length === 0 && (
        <EmptyState
          icon="bookmark-outline"
          title="Save a place first"
          advice="A watch area is a circle around one of your saved places.">
          <Button
            label="Search an address"
            onPress={() => navigation.navigate('Search')}
          />
        </EmptyState>
      )}
      {!place && places?.[0] && (
        <View>
          <AppText variant="label">Choose a place</AppText>
          {places.map(each => (
            <ListRow
              key={each.id}
              title={each.label}
              subtitle={each.address.label}
              onPress={() => setChosen(each)}
            />
          ))}
        </View>
      )}
      {place && (
        <WatchForm
          place={place}
          initial={SUGGESTED}
          onSave={watch => addWatchArea(place.id, watch)}
          onSaved={() => {
            onClose();
            askForNotifications();
          }}
        />
      )}
    </Sheet>
  );
}
