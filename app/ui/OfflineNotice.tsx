import type {Instant} from '@city/contract';
import type {ReactElement} from 'react';
import {offlineSince} from '../common/wording';
import {Notice} from './Notice';

type Props = {asOf: Instant};

export function OfflineNotice({asOf}: Props): ReactElement {
  return (
    <Notice tone="caution" icon="cloud-off-outline" text={offlineSince(asOf)} />
  );
}
