import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import type {Progress} from './useExport';

type Props = Progress & {onCancel(): void};

export function ExportProgress({
  words,
  fraction,
  onCancel,
}: Props): ReactElement {
  return (
    <View style={layout.row}>
      <View style={[layout.fill, layout.tight]}>
        <AppText variant="strong" aria-live="polite">
          {words}
        </AppText>
        <View aria-hidden style={styles.bar}>
          <ProgressBar
            animatedValue={fraction}
            color={colors.accent}
            style={styles.bar}
          />
        </View>
      </View>
      <Button look="plain" label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: 3, backgroundColor: colors.field},
});
