import type {ReactElement} from 'react';
import {formatNumber} from '../../common/numbers';
import {Button} from '../../ui/Button';
import {Notice} from '../../ui/Notice';
import {BlockView} from './blocks/BlockView';
import type {SectionView} from './model/presentSection';
import {SectionHeadline} from './SectionHeadline';
import {SectionSources} from './SectionSources';

type Props = {view: SectionView; onRetry?(): void; onSeeAll?(): void};

export function SectionBody({view, onRetry, onSeeAll}: Props): ReactElement {
  const {title, gaps, blocks, total} = view;
  const seeAll = `See all ${formatNumber(total)}`;
  return (
    <>
      <SectionHeadline view={view} />
      {gaps.length > 0 && (
        <Notice
          tone="caution"
          text={gaps.join(' ')}
          action={onRetry && {label: 'Retry', onPress: onRetry}}
        />
      )}
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}
      {total > 0 && onSeeAll && (
        <Button
          look="secondary"
          label={seeAll}
          spokenLabel={`${seeAll}: ${title}`}
          onPress={onSeeAll}
        />
      )}
      <SectionSources view={view} />
    </>
  );
}
