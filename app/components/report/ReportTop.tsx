import type {Address, SectionKind} from '@city/contract';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, space} from '../../styles/tokens';
import {HistoryLink} from '../history/HistoryLink';
import {ShowOnMap} from '../map/ShowOnMap';
import {BlockSummary} from './BlockSummary';
import {AddressHeading} from './overview/AddressHeading';
import {ReportFreshness} from './ReportFreshness';
import {ReportNotices} from './ReportNotices';

type Props = {
  address: Address;
  onRefresh(): void;
  onChoose(kind: SectionKind): void;
};

function Top({address, onRefresh, onChoose}: Props): ReactElement {
  return (
    <View testID="first-screen">
      <View style={styles.header}>
        <View style={layout.stack}>
          <ReportNotices address={address} />
          <AddressHeading address={address} />
        </View>
        <ShowOnMap address={address} />
        <ReportFreshness address={address} onRefresh={onRefresh} />
      </View>
      <View style={layout.page}>
        <BlockSummary address={address} onChoose={onChoose} />
        <HistoryLink address={address} />
      </View>
    </View>
  );
}

export const ReportTop = memo(Top);

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.surface,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
});
