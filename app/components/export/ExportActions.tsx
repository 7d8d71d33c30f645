import type {Address} from '@city/contract';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, TOUCH_TARGET} from '../../styles/tokens';
import {IconButton} from '../../ui/IconButton';
import {useProGate} from '../paywall/useProGate';
import {ExportSheet} from './ExportSheet';
import {useShareSummary} from './useShareSummary';

type Props = {address: Address};

export function ExportActions({address}: Props): ReactElement {
  const gate = useProGate();
  const {share, waiting} = useShareSummary(address);
  const [open, setOpen] = useState(false);
  return (
    <>
      {waiting ? (
        <ActivityIndicator
          aria-label="Preparing the summary"
          color={colors.accent}
          style={styles.waiting}
        />
      ) : (
        <IconButton
          icon="share-variant-outline"
          label="Share"
          onPress={() => gate('share', share)}
        />
      )}
      <IconButton
        icon="file-export-outline"
        label="Export"
        onPress={() => gate('export', () => setOpen(true))}
      />
      {open && <ExportSheet address={address} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({waiting: {width: TOUCH_TARGET}});
