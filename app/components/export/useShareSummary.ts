import type {Address} from '@city/contract';
import {useMutation} from '@tanstack/react-query';
import {FileFailure} from '../../services/files/FileFailure';
import {files} from '../../services/files/files';
import {showToast} from '../../ui/Toaster';
import {SUMMARY_LINES} from '../report/model/sectionNames';
import {useReader} from '../report/useReader';
import {announceDelivery} from './announceDelivery';
import {reportDocument, type GatheredReport} from './document/reportDocument';
import {gatherReport} from './gatherReport';
import {writeSummary} from './text/writeText';

const SECTIONS = SUMMARY_LINES.map(({kind}) => kind);

/** Sends the block summary as a message. */
export function useShareSummary(address: Address): {
  share(): void;
  waiting: boolean;
} {
  const reader = useReader();
  const gather = useMutation({
    mutationFn: () =>
      gatherReport({address, sections: SECTIONS, everyRecord: false}),
  });
  const send = useMutation({
    mutationFn(gathered: GatheredReport) {
      const report = reportDocument(gathered, reader);
      return files.shareMessage(writeSummary(report), report);
    },
    onSuccess: announceDelivery,
    onError: error => showToast(FileFailure.of(error).message),
  });
  return {
    waiting: gather.isPending,
    // Nothing is sent if the report was left while a section was loading.
    share: () =>
      gather.mutate(undefined, {onSuccess: gathered => send.mutate(gathered)}),
  };
}
