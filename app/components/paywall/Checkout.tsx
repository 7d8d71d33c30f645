import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {adoptEntitlement} from '../../redux/pro';
import {billing, type Offer} from '../../services/billing/billing';
import {layout} from '../../styles/layout';
import {space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Notice} from '../../ui/Notice';
import {showToast} from '../../ui/Toaster';
import {describeEntitlement, PLANS} from './proWording';

type Props = {offer: Offer};

export function Checkout({offer}: Props): ReactElement {
  const navigation = useNavigation();
  const {planId, price, trialDays} = offer;
  const {mutate, variables, data, isPending, isError} = useMutation({
    mutationFn: (step: 'purchase' | 'restore') =>
      billing[step](planId).then(adoptEntitlement),
    onSuccess(entitlement) {
      if (entitlement.isPro && navigation.isFocused()) {
        showToast(describeEntitlement(entitlement).detail);
        navigation.goBack();
      }
    },
  });
  const cost = `${price} ${PLANS[planId].per}`;
  return (
    <View style={[layout.ruled, styles.checkout]}>
      {isError && (
        <Notice
          tone="danger"
          text="That did not go through. Your plan has not changed."
          action={{label: 'Retry', onPress: () => mutate(variables)}}
        />
      )}
      {data?.isPro === false && (
        <Notice text="There is no current subscription to restore." />
      )}
      <AppText variant="caption" style={layout.centredText}>
        {billing.simulate
          ? 'No payment is taken in this version, and nothing renews.'
          : `${trialDays ? `After the trial, ${cost}` : cost} until you cancel.`}
      </AppText>
      <Button
        label={
          trialDays
            ? `Start ${trialDays}-day free trial`
            : `Subscribe for ${cost}`
        }
        busy={isPending && variables === 'purchase'}
        disabled={isPending}
        onPress={() => mutate('purchase')}
      />
      <Button
        look="plain"
        label="Restore"
        busy={isPending && variables === 'restore'}
        disabled={isPending}
        onPress={() => mutate('restore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: {
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingTop: space.m,
    paddingBottom: space.s,
  },
});
