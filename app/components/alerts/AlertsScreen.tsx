import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {ALERTS_KEPT, markRead, useAlerts} from '../../services/storage/alerts';
import {layout} from '../../styles/layout';
import {space, TOUCH_TARGET} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {AlertRow} from './AlertRow';
import {usePlacedAreas} from './usePlacedAreas';
import {useUnreadBadge} from './useUnreadBadge';
import {WatchAreas} from './WatchAreas';

export function AlertsScreen(): ReactElement {
  const areas = usePlacedAreas();
  const alerts = useAlerts();
  const unread = alerts?.filter(({read}) => !read).map(({id}) => id) ?? [];
  useUnreadBadge(unread.length);
  return (
    <Screen tab title="Alerts">
      {areas && alerts && (
        <FlatList
          data={alerts}
          contentContainerStyle={styles.list}
          renderItem={({item}) => {
            const area = areas.find(({id}) => id === item.watchAreaId);
            return area ? <AlertRow alert={item} place={area.place} /> : null;
          }}
          ListHeaderComponent={
            <View style={layout.stack}>
              <WatchAreas areas={areas} />
              {areas.length > 0 && (
                <View style={[layout.row, styles.heading]}>
                  <AppText variant="heading" role="heading" style={layout.fill}>
                    Alert history
                  </AppText>
                  {unread.length > 0 && (
                    <Button
                      look="plain"
                      label="Mark all read"
                      onPress={() => markRead(unread)}
                    />
                  )}
                </View>
              )}
            </View>
          }
          ListEmptyComponent={
            areas.length > 0 ? (
              <EmptyState
                icon="bell-sleep-outline"
                title="No alerts yet"
                advice="Records that the city publishes from now on appear here, usually a day or more after the event."
              />
            ) : undefined
          }
          ListFooterComponent={
            alerts.length >= ALERTS_KEPT ? (
              <AppText variant="caption">
                Each area keeps its newest {ALERTS_KEPT} alerts.
              </AppText>
            ) : undefined
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {padding: space.gutter, paddingTop: space.xs},
  heading: {minHeight: TOUCH_TARGET, marginRight: -space.m},
});
