import type {Address} from '@city/contract';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import type {ExportChoices} from '../../redux/exportChoices';
import {FileFailure} from '../../services/files/FileFailure';
import {files} from '../../services/files/files';
import type {ReadyFile} from '../../services/files/types';
import {placeAt, useSavedPlaces} from '../../services/storage/places';
import {useReader} from '../report/useReader';
import {announceDelivery} from './announceDelivery';
import {reportDocument} from './document/reportDocument';
import {gatherReport} from './gatherReport';
import {writeHtml} from './html/writeHtml';
import {writeText} from './text/writeText';

export type Progress = {words: string; fraction: number};

type Export = {
  start(choices: ExportChoices): void;
  /** Present while a file is being made. */
  progress?: Progress;
  failure?: FileFailure;
};

function progressOf(gathered: number, choices: ExportChoices): Progress {
  const {length} = choices.sections;
  const file = choices.format === 'pdf' ? 'PDF' : 'text file';
  return {
    fraction: (gathered + 1) / (length + 2),
    words:
      gathered < length
        ? `Loading sections: ${gathered} of ${length}`
        : `Making the ${file}…`,
  };
}

export function useExport(address: Address, onDelivered: () => void): Export {
  const reader = useReader();
  const label = placeAt(useSavedPlaces() ?? [], address)?.label;
  const [gathered, setGathered] = useState(0);
  const make = useMutation({
    gcTime: 0,
    async mutationFn({format, ...choices}: ExportChoices) {
      const report = reportDocument(
        await gatherReport({address, label, ...choices}, () =>
          setGathered(count => count + 1),
        ),
        reader,
      );
      return format === 'pdf'
        ? files.makePdf(writeHtml(report, await files.readFonts()), report)
        : files.makeText(writeText(report), report);
    },
  });
  const deliver = useMutation({
    gcTime: 0,
    mutationFn: (file: ReadyFile) => file.deliver(),
    onSuccess(delivery) {
      announceDelivery(delivery);
      if (delivery !== 'canceled') {
        onDelivered();
      }
    },
  });
  const error = make.error ?? deliver.error;
  return {
    start(choices) {
      setGathered(0);
      deliver.reset();
      // This callback is dropped if the sheet has closed, so closing it cancels the export.
      make.mutate(choices, {onSuccess: file => deliver.mutate(file)});
    },
    progress: make.isPending ? progressOf(gathered, make.variables) : undefined,
    failure: error ? FileFailure.of(error) : undefined,
  };
}
