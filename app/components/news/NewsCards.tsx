import type {NewsItem} from '@city/contract';
import type {ReactElement} from 'react';
import {EmptyState} from '../../ui/EmptyState';
import {NewsCard} from './NewsCard';

type Props = {items: NewsItem[]};

export function NewsCards({items}: Props): ReactElement {
  return items.length > 0 ? (
    <>
      {items.map(item => (
        <NewsCard key={item.id} item={item} />
      ))}
    </>
  ) : (
    <EmptyState
      icon="newspaper-variant-outline"
      title="No news to show"
      advice="Announcements from the Mayor, the City Council and the Comptroller appear here. Check again later."
    />
  );
}
