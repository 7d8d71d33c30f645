import {BOROUGH_NAMES, streetLine, type Address} from '@city/contract';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {compact} from '../../../common/lists';
import {isOfflineFailure} from '../../../services/api/client';
import {partQuery} from '../../../services/api/report';
import {layout} from '../../../styles/layout';
import {colors, radius, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Badge} from '../../../ui/Badge';
import {Notice} from '../../../ui/Notice';
import {Skeleton} from '../../../ui/Skeleton';
import {presentOverview} from './presentOverview';

type Props = {address: Address};

export function AddressHeading({address}: Props): ReactElement {
  const {data, error, isPending, isFetching, refetch} = useQuery(
    partQuery('overview', address),
  );
  const {neighborhood, facts, note} = presentOverview(data?.value);
  const unchecked = data?.value.lot === undefined;
  const loading = unchecked && (isPending || isFetching);
  return (
    <View style={layout.stack}>
      <View style={layout.tight}>
        <AppText variant="figure" role="heading">
          {streetLine(address.label)}
        </AppText>
        <View style={layout.row}>
          <Badge text={address.borough} tone="accent" />
          <AppText style={layout.fill}>
            {compact([neighborhood, BOROUGH_NAMES[address.borough]]).join(', ')}
          </AppText>
        </View>
      </View>
      {loading && (
        <Skeleton label="Loading building facts" lines={[[100, 55]]} />
      )}
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map(({label, value}) => (
            <View key={label} accessible style={styles.fact}>
              <AppText variant="heading">{value}</AppText>
              <AppText variant="caption">{label}</AppText>
            </View>
          ))}
        </View>
      )}
      {note && !unchecked ? <AppText variant="caption">{note}</AppText> : null}
      {note && unchecked && !loading && !isOfflineFailure(error) ? (
        <Notice
          tone="caution"
          text={note}
          action={{label: 'Try again', onPress: refetch}}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {flexDirection: 'row', gap: space.s},
  fact: {
    flex: 1,
    backgroundColor: colors.ground,
    borderRadius: radius.field,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
