import type {StaticScreenProps} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useAppSelector} from '../../redux/store';
import {billing, type PlanId} from '../../services/billing/billing';
import type {ProFeature} from '../../services/billing/gates';
import {layout} from '../../styles/layout';
import {AppText} from '../../ui/AppText';
import {Notice} from '../../ui/Notice';
import {Screen} from '../../ui/Screen';
import {Skeleton} from '../../ui/Skeleton';
import {Benefits} from './Benefits';
import {Checkout} from './Checkout';
import {PlanOption} from './PlanOption';
import {REASONS} from './proWording';

type Props = StaticScreenProps<{feature?: ProFeature}>;

export function PaywallScreen({route}: Props): ReactElement {
  const {feature} = route.params;
  const state = useAppSelector(({entitlement}) => entitlement.state);
  const offers = useQuery({
    // Whether a trial is on offer depends on what the user has had.
    queryKey: ['offers', state],
    queryFn: () => billing.getOffers(),
  });
  const [planId, setPlanId] = useState<PlanId>();
  const chosen =
    offers.data?.find(offer => offer.planId === planId) ?? offers.data?.[0];
  return (
    <Screen title="City Data Explorer Pro">
      <ScrollView testID="paywall" contentContainerStyle={layout.page}>
        <AppText variant="figure" role="heading">
          {feature ? REASONS[feature] : 'Know more about every block'}
        </AppText>
        <Benefits />
        {offers.isPending && (
          <Skeleton
            label="Loading the plans"
            lines={[
              [100, 50],
              [100, 50],
            ]}
          />
        )}
        {offers.isError && (
          <Notice
            tone="danger"
            text="The plans could not be loaded."
            action={{label: 'Retry', onPress: offers.refetch}}
          />
        )}
        <View role="radiogroup" aria-label="Plan" style={layout.stack}>
          {offers.data?.map(offer => (
            <PlanOption
              key={offer.planId}
              offer={offer}
              selected={offer === chosen}
              onPress={() => setPlanId(offer.planId)}
            />
          ))}
        </View>
      </ScrollView>
      {chosen && <Checkout offer={chosen} />}
    </Screen>
  );
}
