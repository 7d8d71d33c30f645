import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {dotted} from '../../common/lists';
import {counted} from '../../common/numbers';
import type {SavedPlace} from '../../services/storage/places';
import {SNAPSHOTS_KEPT, useSnapshots} from '../../services/storage/snapshots';
import {layout} from '../../styles/layout';
import {AppText} from '../../ui/AppText';
import {EmptyState} from '../../ui/EmptyState';
import {ListRow} from '../../ui/ListRow';
import {Screen} from '../../ui/Screen';
import {PlaceName} from '../places/PlaceName';

type Props = StaticScreenProps<{place: SavedPlace}>;

export function HistoryScreen({route}: Props): ReactElement {
  const {place} = route.params;
  const navigation = useNavigation();
  const snapshots = useSnapshots(place.id);
  return (
    <Screen title="Report history">
      <ScrollView contentContainerStyle={layout.page}>
        <PlaceName place={place} />
        {snapshots?.length === 0 && (
          <EmptyState
            icon="history"
            title="No past reports yet"
            advice="Open this place’s report while you are online, and it is kept here."
          />
        )}
        <View testID="snapshots">
          {snapshots?.map(({id, takenAt, incomplete}) => (
            <ListRow
              key={id}
              icon="file-clock-outline"
              title={format(takenAt, 'EEEE, MMM d, yyyy')}
              subtitle={dotted(
                format(takenAt, 'h:mm aaa'),
                incomplete > 0 &&
                  `${counted(incomplete, 'section')} incomplete`,
              )}
              onPress={() => navigation.navigate('Snapshot', {place, id})}
            />
          ))}
        </View>
        <AppText variant="caption">
          One copy of the report is kept on this device for each day that you
          open it. Once there are {SNAPSHOTS_KEPT}, a new one replaces the
          oldest.
        </AppText>
      </ScrollView>
    </Screen>
  );
}
