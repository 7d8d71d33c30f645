import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSavedPlaces} from '../../services/storage/places';
import {layout} from '../../styles/layout';
import {space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {ListRow} from '../../ui/ListRow';
import {useReadyReports} from '../report/useReadyReports';
import {PlaceActions} from './PlaceActions';

type Props = {whenEmpty?: ReactElement; editable?: boolean};

export function SavedPlaces({whenEmpty, editable}: Props): ReactElement | null {
  const navigation = useNavigation();
  const places = useSavedPlaces();
  useReadyReports(places?.map(({address}) => address));
  const [editing, setEditing] = useState(false);
  if (editing && places?.length === 0) {
    setEditing(false);
  }
  if (!places || (places.length === 0 && !whenEmpty)) {
    return null;
  }
  return (
    <View role="region" aria-label="Saved places">
      <View style={[layout.row, styles.heading]}>
        <AppText variant="heading" role="heading" style={layout.fill}>
          Saved places
        </AppText>
        {editable && places.length > 0 && (
          <Button
            look="plain"
            label={editing ? 'Done' : 'Edit'}
            onPress={() => setEditing(!editing)}
          />
        )}
      </View>
      {places.length === 0 && whenEmpty}
      {places.map(place => (
        <ListRow
          key={place.id}
          icon={editing ? undefined : 'bookmark'}
          title={place.label}
          subtitle={place.address.label}
          accessory={editing && <PlaceActions place={place} />}
          onPress={() =>
            navigation.navigate('Report', {address: place.address})
          }
        />
      ))}
    </View>
  );
}

// Lines the button's text up with the rows' ends.
const styles = StyleSheet.create({heading: {marginRight: -space.s}});
