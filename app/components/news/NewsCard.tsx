import type {NewsItem} from '@city/contract';
import type {ReactElement} from 'react';
import {formatDayAndTime} from '../../common/dates';
import {dotted} from '../../common/lists';
import {colors} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon, type IconName} from '../../ui/Icon';
import {FeedCard} from '../feed/FeedCard';

const EMBLEMS: Record<string, IconName> = {
  'Mayor’s Office': 'city-variant-outline',
  'City Council': 'bank-outline',
  Comptroller: 'chart-box-outline',
};

type Props = {item: NewsItem};

export function NewsCard({item}: Props): ReactElement {
  const {title, url, sourceName, publishedAt} = item;
  const emblem = EMBLEMS[sourceName] ?? 'newspaper-variant-outline';
  return (
    <FeedCard
      title={title}
      page={{url, title: sourceName}}
      tile={<Icon name={emblem} size={28} color={colors.accentText} />}>
      <AppText variant="caption">
        {dotted(sourceName, formatDayAndTime(publishedAt))}
      </AppText>
    </FeedCard>
  );
}
