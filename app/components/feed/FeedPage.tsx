import type {ReactElement, ReactNode} from 'react';
import {RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {formatInstant} from '../../common/dates';
import {layout} from '../../styles/layout';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {IconButton} from '../../ui/IconButton';
import {FeedStatus} from './FeedStatus';
import type {Feed} from './useFeed';

type Props = {name: string; feed: Feed; children: ReactNode};

/** A feed's cards under its age and its troubles. The button is for a browser, which cannot pull. */
export function FeedPage({name, feed, children}: Props): ReactElement {
  const {value, refreshing, refresh} = feed;
  return (
    <ScrollView
      testID={`feed-${name}`}
      style={styles.page}
      contentContainerStyle={layout.page}
      refreshControl={
        <RefreshControl refreshing={refreshing} onRefresh={refresh} />
      }>
      {value && (
        <View style={[layout.row, styles.age]}>
          <AppText variant="caption" style={layout.fill}>
            {refreshing
              ? 'Refreshing…'
              : `Checked ${formatInstant(value.fetchedAt)}`}
          </AppText>
          <IconButton
            icon="refresh"
            label={`Refresh the ${name}`}
            color={colors.secondary}
            onPress={refresh}
          />
        </View>
      )}
      <FeedStatus name={name} feed={feed} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {backgroundColor: colors.ground},
  age: {marginTop: -space.m, marginBottom: -space.s, marginRight: -space.m},
});
