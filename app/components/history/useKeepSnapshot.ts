import {SECTION_KINDS, type ReportPart, type Site} from '@city/contract';
import {useQueries, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {Units} from '../../common/numbers';
import {useAllowed} from '../../redux/pro';
import {useAppSelector} from '../../redux/store';
import type {Answer} from '../../services/api/cachedQuery';
import {queryClient} from '../../services/api/queryClient';
import {partQuery} from '../../services/api/report';
import {keepSnapshot} from '../../services/storage/snapshots';
import {showToast} from '../../ui/Toaster';
import {presentSection} from '../report/model/presentSection';
import {useReportStatus} from '../report/useReportStatus';
import type {StoredReport} from './storedReport';

/** When the last section arrived; 0 while any is loading, or if none has arrived. */
const lastArrival = (sections: UseQueryResult[]): number =>
  sections.some(({isFetching}) => isFetching)
    ? 0
    : Math.max(...sections.map(({dataUpdatedAt}) => dataUpdatedAt));

async function keepAsShown(
  placeId: string,
  site: Site,
  units: Units,
): Promise<void> {
  const report: StoredReport = {};
  for (const kind of SECTION_KINDS) {
    const part = queryClient.getQueryData<Answer<ReportPart<typeof kind>>>(
      partQuery(kind, site).queryKey,
    )?.value;
    report[kind] = part
      ? {view: presentSection(kind, part, {units, now: Date.now()})}
      : {failure: 'Could not be checked on this day.'};
  }
  await keepSnapshot(placeId, {
    payload: JSON.stringify(report),
    incomplete: Object.values(report).filter(
      section => 'failure' in section || section.view.gaps.length > 0,
    ).length,
  });
}

/** Keeps the report once it has loaded. One shown offline is old, so it is not kept as today's. */
export function useKeepSnapshot(placeId: string | undefined, site: Site): void {
  const allowed = useAllowed('history');
  const units = useAppSelector(({settings}) => settings.units);
  const {unreachable} = useReportStatus(site);
  const loadedAt = useQueries({
    queries: SECTION_KINDS.map(kind => partQuery(kind, site)),
    combine: lastArrival,
  });
  useEffect(() => {
    if (placeId && allowed && loadedAt && !unreachable) {
      keepAsShown(placeId, site, units).catch(() =>
        showToast('This report could not be added to its history.'),
      );
    }
  }, [allowed, loadedAt, unreachable, placeId, site, units]);
}
