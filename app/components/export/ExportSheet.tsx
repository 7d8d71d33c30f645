import type {Address} from '@city/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {exportChosen, type ExportChoices} from '../../redux/exportChoices';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import {files} from '../../services/files/files';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Notice} from '../../ui/Notice';
import {Sheet} from '../../ui/Sheet';
import {useProGate} from '../paywall/useProGate';
import {ExportProgress} from './ExportProgress';
import {OptionRow} from './OptionRow';
import {SectionChoices} from './SectionChoices';
import {useExport} from './useExport';

type Props = {address: Address; onClose(): void};

export function ExportSheet({address, onClose}: Props): ReactElement {
  const gate = useProGate();
  const dispatch = useAppDispatch();
  const choices = useAppSelector(state => state.exportChoices);
  const {start, progress, failure} = useExport(address, onClose);
  const pdf = choices.format === 'pdf';
  const choose = (change: Partial<ExportChoices>): void => {
    // While a file is being made, the sheet keeps showing what will be in it.
    if (!progress) {
      dispatch(exportChosen(change));
    }
  };
  const exportAs = (format: ExportChoices['format']): void => {
    choose({format});
    gate('export', () => start({...choices, format}));
  };
  const offerText = pdf && failure?.kind !== 'full';

  const ready = (
    <>
      {failure && <Notice tone="danger" text={failure.message} />}
      {failure && offerText && (
        <Button
          look="secondary"
          label="Export as text instead"
          onPress={() => exportAs('text')}
        />
      )}
      {pdf && files.pdfRoute === 'print' && (
        <AppText variant="caption">
          In the print dialog, choose “Save as PDF”.
        </AppText>
      )}
      <Button
        icon="file-export-outline"
        label={pdf ? 'Export PDF' : 'Export text'}
        disabled={choices.sections.length === 0}
        onPress={() => exportAs(choices.format)}
      />
    </>
  );
  return (
    <Sheet
      title="Export report"
      onClose={onClose}
      footer={
        progress ? <ExportProgress {...progress} onCancel={onClose} /> : ready
      }>
      <View>
        <OptionRow
          label="Format"
          options={{PDF: 'pdf', 'Plain text': 'text'} as const}
          chosen={choices.format}
          onChoose={format => choose({format})}
        />
        <OptionRow
          label="Detail"
          options={{Summary: false, 'Every record': true}}
          chosen={choices.everyRecord}
          onChoose={everyRecord => choose({everyRecord})}
        />
      </View>
      <SectionChoices
        address={address}
        chosen={choices.sections}
        onChoose={sections => choose({sections})}
      />
    </Sheet>
  );
}
