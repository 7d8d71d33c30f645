import type {Address} from '@city/contract';
import type {ReactElement} from 'react';
import {partQuery} from '../../services/api/report';
import {Card} from '../../ui/Card';
import {FeedPage} from '../feed/FeedPage';
import {useFeed} from '../feed/useFeed';
import {BlockView} from '../report/blocks/BlockView';
import type {Block, RowView} from '../report/model/blocks';
import {presentSection} from '../report/model/presentSection';
import {officeRow} from '../report/representatives/officeRow';
import {SectionHeadline} from '../report/SectionHeadline';
import {SectionSources} from '../report/SectionSources';
import {useReader} from '../report/useReader';

const byTier = (rows: RowView[]): Block[] =>
  [...new Set(rows.flatMap(({tags}) => tags ?? []))].map(tier => ({
    type: 'rows',
    heading: tier,
    rows: rows.filter(({tags}) => tags?.includes(tier)),
  }));

type Props = {address: Address};

export function Representatives({address}: Props): ReactElement {
  const reader = useReader();
  const feed = useFeed(partQuery('representatives', address));
  const part = feed.value;
  const view = part && presentSection('representatives', part, reader);
  return (
    <FeedPage name="representatives" feed={feed}>
      {view && (
        <Card>
          <SectionHeadline view={view} />
          {byTier(part.items.map(officeRow)).map(block => (
            <BlockView key={block.heading} block={block} />
          ))}
          <SectionSources view={view} />
        </Card>
      )}
    </FeedPage>
  );
}
