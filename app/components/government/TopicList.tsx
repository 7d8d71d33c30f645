import type {Address, GovList, GovTopic} from '@city/contract';
import type {ReactElement, ReactNode} from 'react';
import {governmentQuery} from '../../services/api/feeds';
import {EmptyState} from '../../ui/EmptyState';
import {FeedPage} from '../feed/FeedPage';
import {useFeed} from '../feed/useFeed';
import {failedSources} from '../report/model/sourceLines';
import {groupItems} from './groupItems';
import {ItemGroup} from './ItemGroup';
import {TOPICS} from './topics';
import {TopicSources} from './TopicSources';

type Props = {topic: GovTopic; address: Address | null};

function content(list: GovList, {topic, address}: Props): ReactNode {
  const {none, noneInDistrict} = TOPICS[topic];
  const whole = failedSources(list.sources).length === 0;
  if (list.items.length > 0 || !whole) {
    return groupItems(
      list,
      address?.borough,
      whole ? noneInDistrict : undefined,
    ).map(group => <ItemGroup key={group.heading} group={group} />);
  }
  return (
    <EmptyState
      icon={list.unpublished ? 'clock-outline' : 'calendar-blank-outline'}
      title={list.unpublished ? 'Not published yet' : none}
      advice="Check again in a few days."
    />
  );
}

export function TopicList(props: Props): ReactElement {
  const {topic, address} = props;
  const feed = useFeed(governmentQuery(topic, address));
  return (
    <FeedPage name={topic} feed={feed}>
      {feed.value && (
        <>
          {content(feed.value, props)}
          <TopicSources topic={topic} sources={feed.value.sources} />
        </>
      )}
    </FeedPage>
  );
}
