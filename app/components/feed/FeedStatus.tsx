import type {ReactElement} from 'react';
import {formatInstant} from '../../common/dates';
import {compact} from '../../common/lists';
import {isOfflineFailure} from '../../services/api/client';
import {Notice} from '../../ui/Notice';
import {OfflineNotice} from '../../ui/OfflineNotice';
import {Skeleton} from '../../ui/Skeleton';
import {describeGaps} from '../report/model/sourceLines';
import type {Feed} from './useFeed';

const CARD: [number, number] = [100, 88];

type Props = {name: string; feed: Feed};

/** Says why a feed is missing, old or incomplete. Nothing when all is well. */
export function FeedStatus({name, feed}: Props): ReactElement {
  const {value, error, offline} = feed;
  const retry = {label: 'Retry', onPress: feed.refresh};
  if (value) {
    const gaps = compact([
      error &&
        `Could not be refreshed, so shown as of ${formatInstant(value.fetchedAt)}.`,
      ...describeGaps(value.sources),
    ]).join(' ');
    return (
      <>
        {offline && <OfflineNotice asOf={value.fetchedAt} />}
        {gaps ? <Notice tone="caution" text={gaps} action={retry} /> : null}
      </>
    );
  }
  if (!error) {
    return <Skeleton label={`Loading ${name}`} lines={[CARD, CARD, CARD]} />;
  }
  return isOfflineFailure(error) ? (
    <Notice icon="cloud-off-outline" text={error.message} action={retry} />
  ) : (
    <Notice
      tone="caution"
      text={`The ${name} could not be loaded. ${error.message}`}
      action={retry}
    />
  );
}
