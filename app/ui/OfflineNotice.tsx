import type {Instant} from '@city/contract';
import type {ReactElement} from 'react';
import {formatInstant} from '../common/dates';
import {Notice} from './Notice';

type Props = {asOf: Instant};

export function OfflineNotice({asOf}: Props): ReactElement {
  return (
    <Notice
      tone="caution"
      icon="cloud-off-outline"
      text={`Offline — showing data from ${formatInstant(asOf)}`}
    />
  );
}
