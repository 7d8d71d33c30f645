import type {Site} from '@city/contract';
import {useEffect} from 'react';
import {recallReport} from '../../services/api/report';

const LIKELY_CHOICES = 3;

/** Reads the stored reports at the top of a list while the user is still choosing. */
export function useReadyReports(sites: Site[] | undefined): void {
  useEffect(() => {
    sites?.slice(0, LIKELY_CHOICES).forEach(recallReport);
  }, [sites]);
}
