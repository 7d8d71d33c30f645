import {OUTSIDE_CITY_MESSAGE, streetLine, type NoMatch} from '@city/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {EmptyState} from '../../ui/EmptyState';
import {ListRow} from '../../ui/ListRow';
import {Notice} from '../../ui/Notice';
import {Skeleton} from '../../ui/Skeleton';
import type {SearchState} from './useSearch';

const NO_MATCH: Record<NoMatch, {title: string; advice: string}> = {
  'outside-city': {
    title: OUTSIDE_CITY_MESSAGE,
    advice:
      'Try one in Manhattan, the Bronx, Brooklyn, Queens or Staten Island.',
  },
  'not-found': {
    title: 'The city lists no such address',
    advice: 'Check the house number and the street name.',
  },
};

type Props = {search: SearchState};

export function SearchOutcome({search}: Props): ReactElement | null {
  const navigation = useNavigation();
  switch (search.status) {
    case 'idle':
      return null;
    case 'searching':
      return (
        <Skeleton
          label="Searching"
          lines={[
            [70, 20],
            [45, 14],
          ]}
        />
      );
    case 'offline':
      return (
        <Notice
          icon="cloud-off-outline"
          text="You are offline, so only saved places can be opened."
        />
      );
    case 'failed':
      return (
        <Notice
          tone="caution"
          text={`The search failed. ${search.message}`}
          action={{label: 'Retry', onPress: search.retry}}
        />
      );
    case 'no-match':
      return (
        <EmptyState
          icon="map-marker-off-outline"
          {...NO_MATCH[search.reason]}
        />
      );
    case 'found':
      return (
        <View testID="suggestions">
          {search.addresses.map((address, index) => {
            const street = streetLine(address.label);
            return (
              <ListRow
                key={index}
                icon="map-marker-outline"
                title={street}
                subtitle={address.label.slice(street.length + 2)}
                onPress={() => navigation.navigate('Report', {address})}
              />
            );
          })}
        </View>
      );
  }
}
