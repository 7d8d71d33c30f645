import type {Address} from '@city/contract';
import type {ReactElement} from 'react';
import {formatInstant} from '../../common/dates';
import {useOnline} from '../../services/useOnline';
import {Notice} from '../../ui/Notice';
import {useReportStatus} from './useReportStatus';
import {useSection} from './useSection';

type Props = {address: Address};

/** What must be seen before anything else. */
export function ReportNotices({address}: Props): ReactElement {
  const online = useOnline();
  const {asOf, unreachable} = useReportStatus(address);
  const violations = useSection('violations', address);
  const warning = 'view' in violations && violations.view.warning;
  return (
    <>
      {warning ? <Notice tone="danger" text={warning} /> : null}
      {asOf && (unreachable || !online) ? (
        <Notice
          tone="caution"
          icon="cloud-off-outline"
          text={`Offline — showing data from ${formatInstant(asOf)}`}
        />
      ) : null}
    </>
  );
}
