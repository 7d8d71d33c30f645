import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAppSelector} from '../../redux/store';
import {colors} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {describeEntitlement} from '../paywall/proWording';
import {SettingsGroup} from './SettingsGroup';

const NEXT_STEPS = {
  none: 'Try Pro',
  trial: 'See plans',
  active: 'Change plan',
  expired: 'Renew Pro',
  billingIssue: 'Renew Pro',
};

export function Subscription(): ReactElement {
  const navigation = useNavigation();
  const entitlement = useAppSelector(state => state.entitlement);
  const {title, detail} = describeEntitlement(entitlement);
  return (
    <SettingsGroup title="Subscription">
      <View aria-live="polite">
        <AppText variant="lead">{title}</AppText>
        <AppText color={colors.secondary}>{detail}</AppText>
      </View>
      <Button
        look={entitlement.state === 'active' ? 'secondary' : 'primary'}
        label={NEXT_STEPS[entitlement.state]}
        onPress={() => navigation.navigate('Paywall', {})}
      />
    </SettingsGroup>
  );
}
