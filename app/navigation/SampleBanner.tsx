import {notifyManager, useQuery} from '@tanstack/react-query';
import {useSyncExternalStore, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SAMPLE_MARK} from '../common/wording';
import type {Answer} from '../services/api/cachedQuery';
import {healthQuery} from '../services/api/health';
import {queryClient} from '../services/api/queryClient';
import {colors, space} from '../styles/tokens';
import {AppText} from '../ui/AppText';

const subscribe = (check: () => void): (() => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(check));

const holdsSampleData = (): boolean =>
  queryClient
    .getQueriesData<Partial<Answer<{sample?: boolean}>>>({})
    .some(([, answer]) => answer?.value?.sample);

/** Shown over every screen while any answer in the app is sample data. */
export function SampleBanner(): ReactElement | null {
  useQuery(healthQuery);
  return useSyncExternalStore(subscribe, holdsSampleData) ? (
    <AppText variant="label" color={colors.surface} style={styles.banner}>
      {SAMPLE_MARK}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.title,
    textAlign: 'center',
    padding: space.xs,
  },
});
