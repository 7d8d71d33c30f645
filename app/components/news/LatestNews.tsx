import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {newsQuery} from '../../services/api/feeds';
import {layout} from '../../styles/layout';
import {AppText} from '../../ui/AppText';
import {FeedStatus} from '../feed/FeedStatus';
import {useFeed} from '../feed/useFeed';
import {NewsCards} from './NewsCards';

const STORIES = 3;

export function LatestNews(): ReactElement {
  const feed = useFeed(newsQuery);
  // Home stays mounted, and its notices would be read aloud over other screens.
  const focused = useIsFocused();
  return (
    <View role="region" aria-label="Latest news" style={layout.stack}>
      <AppText variant="heading" role="heading">
        Latest news
      </AppText>
      {focused && <FeedStatus name="news" feed={feed} />}
      {feed.value && <NewsCards items={feed.value.items.slice(0, STORIES)} />}
    </View>
  );
}
