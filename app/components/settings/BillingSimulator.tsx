import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {adoptEntitlement} from '../../redux/pro';
import {useAppSelector} from '../../redux/store';
import type {Billing} from '../../services/billing/billing';
import {
  entitlementSchema,
  type EntitlementState,
} from '../../services/billing/entitlement';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Chip} from '../../ui/Chip';
import {showToast} from '../../ui/Toaster';
import {SettingsGroup} from './SettingsGroup';

const NAMES: Record<EntitlementState, string> = {
  none: 'Free',
  trial: 'Trial',
  active: 'Active',
  expired: 'Expired',
  billingIssue: 'Billing issue',
};

type Props = Required<Pick<Billing, 'simulate'>>;

export function BillingSimulator({simulate}: Props): ReactElement {
  const current = useAppSelector(({entitlement}) => entitlement.state);
  const {mutate} = useMutation({
    mutationFn: simulate,
    onSuccess: adoptEntitlement,
    onError: () => showToast('Your plan has not changed. Please try again.'),
  });
  return (
    <SettingsGroup title="Simulate a subscription">
      <AppText color={colors.secondary}>
        This version takes no payment, so you can try each state.
      </AppText>
      <View role="radiogroup" aria-label="State" style={layout.wrap}>
        {entitlementSchema.shape.state.options.map(state => (
          <Chip
            key={state}
            label={NAMES[state]}
            selected={state === current}
            onPress={() => mutate(state)}
          />
        ))}
      </View>
    </SettingsGroup>
  );
}
