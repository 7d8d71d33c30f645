import {SECTION_KINDS, siteKey, type Address} from '@city/contract';
import type {StaticScreenProps} from '@react-navigation/native';
import {useEffect, useLayoutEffect, type ReactElement} from 'react';
import {RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {placeActivated} from '../../redux/activePlace';
import {useAppDispatch} from '../../redux/store';
import {loadReport} from '../../services/api/report';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/tokens';
import {Screen} from '../../ui/Screen';
import {ExportActions} from '../export/ExportActions';
import {SaveToggle} from '../places/SaveToggle';
import {ReportTop} from './ReportTop';
import {SectionCard} from './SectionCard';
import {SectionChips} from './SectionChips';
import {useReportRefresh} from './useReportRefresh';
import {useSectionScroll} from './useSectionScroll';

type Props = StaticScreenProps<{address: Address}>;

export function ReportScreen({route}: Props): ReactElement {
  const {address} = route.params;
  const dispatch = useAppDispatch();
  const {refreshing, refresh} = useReportRefresh(address);
  const {scroller, cards, current, jumpTo, release, measure, follow} =
    useSectionScroll();
  // This runs before the sections ask for themselves, in the order of the page.
  useLayoutEffect(() => {
    loadReport(address);
  }, [address]);
  useEffect(() => {
    dispatch(placeActivated(address));
  }, [address, dispatch]);
  return (
    <Screen
      title="Report"
      actions={
        <>
          <SaveToggle address={address} />
          <ExportActions address={address} />
        </>
      }>
      <ScrollView
        testID="report"
        ref={scroller}
        style={styles.report}
        stickyHeaderIndices={[1]}
        scrollEventThrottle={100}
        onScroll={follow}
        onScrollBeginDrag={release}
        onContentSizeChange={measure}
        refreshControl={
          <RefreshControl refreshing={refreshing} onRefresh={refresh} />
        }>
        <ReportTop address={address} onRefresh={refresh} onChoose={jumpTo} />
        <SectionChips current={current} onChoose={jumpTo} />
        <View style={layout.page}>
          {SECTION_KINDS.map(kind => (
            <View
              key={kind}
              collapsable={false}
              ref={card => {
                cards[kind] = card;
              }}>
              <SectionCard
                key={siteKey(address)}
                kind={kind}
                address={address}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({report: {backgroundColor: colors.ground}});
