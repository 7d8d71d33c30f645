import type {ReactElement} from 'react';
import {newsQuery} from '../../services/api/feeds';
import {Screen} from '../../ui/Screen';
import {FeedPage} from '../feed/FeedPage';
import {useFeed} from '../feed/useFeed';
import {NewsCards} from './NewsCards';

export function NewsScreen(): ReactElement {
  const feed = useFeed(newsQuery);
  return (
    <Screen tab title="News">
      <FeedPage name="news" feed={feed}>
        {feed.value && <NewsCards items={feed.value.items} />}
      </FeedPage>
    </Screen>
  );
}
