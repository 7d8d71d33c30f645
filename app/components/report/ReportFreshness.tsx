import type {Address} from '@city/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatInstant} from '../../common/dates';
import {dotted} from '../../common/lists';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {IconButton} from '../../ui/IconButton';
import {useReportStatus, type ReportStatus} from './useReportStatus';

const STATUS_WORDS: Record<ReportStatus['status'], string> = {
  loading: 'Loading…',
  partial: 'Partial: some sources are missing',
  failed: 'No section could be loaded',
  complete: '',
};

type Props = {address: Address; onRefresh(): void};

export function ReportFreshness({address, onRefresh}: Props): ReactElement {
  const {status, asOf} = useReportStatus(address);
  return (
    <View style={layout.row} testID={`report-${status}`}>
      <AppText variant="caption" style={layout.fill}>
        {dotted(
          asOf && `Data as of ${formatInstant(asOf)}`,
          STATUS_WORDS[status],
        )}
      </AppText>
      <IconButton
        icon="refresh"
        label="Refresh the report"
        color={colors.secondary}
        onPress={onRefresh}
      />
    </View>
  );
}
