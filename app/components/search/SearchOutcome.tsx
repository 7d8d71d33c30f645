import {OUTSIDE_CITY_MESSAGE, SEARCH_MAX_CHARS} from '@city/contract';
import type {ReactElement} from 'react';
import type {EmptyReason} from '../../services/api/geocode';
import {EmptyState} from '../../ui/EmptyState';
import type {IconName} from '../../ui/Icon';
import {Notice} from '../../ui/Notice';
import {Skeleton} from '../../ui/Skeleton';
import {Suggestions} from './Suggestions';
import type {SearchState} from './useSearch';

const NO_MATCH: Record<
  EmptyReason,
  {icon: IconName; title: string; advice: string}
> = {
  'outside-city': {
    icon: 'map-marker-off-outline',
    title: OUTSIDE_CITY_MESSAGE,
    advice:
      'Try one in Manhattan, the Bronx, Brooklyn, Queens or Staten Island.',
  },
  'not-found': {
    icon: 'map-marker-question-outline',
    title: 'The city lists no such address',
    advice: 'Check the house number and the street name.',
  },
  'house-number': {
    icon: 'home-search-outline',
    title: 'Start with a house number',
    advice:
      'A report is about one building, so a street, corner or landmark is not enough.',
  },
  street: {
    icon: 'home-search-outline',
    title: 'Now add the street',
    advice: 'Its first few letters are enough.',
  },
};

type Props = {search: SearchState};

export function SearchOutcome({search}: Props): ReactElement | null {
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
          text={search.message}
          action={{label: 'Retry', onPress: search.retry}}
        />
      );
    case 'no-match':
      return <EmptyState {...NO_MATCH[search.reason]} />;
    case 'too-long':
      return (
        <Notice
          tone="caution"
          text={`That is too long for an address. Shorten it to ${SEARCH_MAX_CHARS} characters or fewer.`}
        />
      );
    case 'found':
      return <Suggestions addresses={search.addresses} />;
  }
}
