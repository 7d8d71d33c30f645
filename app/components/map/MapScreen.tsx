import type {Address} from '@city/contract';
import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {MAP_AVAILABLE} from '../../config/mapAvailable';
import {useAppSelector} from '../../redux/store';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {CityMap} from './CityMap';

type Props = StaticScreenProps<{address: Address} | undefined>;

export function MapScreen({route}: Props): ReactElement {
  const address = useAppSelector(({activePlace}) => activePlace);
  // Opening a report from a pin changes the active place, which must not move the map.
  const [start] = useState(address ? {address} : undefined);
  return MAP_AVAILABLE ? (
    <CityMap focus={route.params ?? start} />
  ) : (
    <Screen title="Map" tab>
      <EmptyState
        icon="map-outline"
        title="The map is not available in this build"
        advice="It was built without a Google Maps key (GOOGLE_MAPS_API_KEY). Search and address reports still work."
      />
    </Screen>
  );
}
