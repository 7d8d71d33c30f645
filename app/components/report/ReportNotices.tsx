import type {Address} from '@city/contract';
import type {ReactElement} from 'react';
import {useOnline} from '../../services/useOnline';
import {Notice} from '../../ui/Notice';
import {OfflineNotice} from '../../ui/OfflineNotice';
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
      {asOf && (unreachable || !online) ? <OfflineNotice asOf={asOf} /> : null}
    </>
  );
}
