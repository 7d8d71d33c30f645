import {useNavigation} from '@react-navigation/native';
import {isProNow} from '../../redux/pro';
import {allows, type ProFeature} from '../../services/billing/gates';

type ProGate = (
  feature: ProFeature,
  action: () => void,
  wanted?: number,
) => void;

/**
 * Runs an action that the user's tier allows, and otherwise opens the Paywall.
 * `wanted` is how many layers or places the user would have afterwards.
 */
export function useProGate(): ProGate {
  const navigation = useNavigation();
  return (feature, action, wanted) =>
    isProNow() || allows(feature, false, wanted)
      ? action()
      : navigation.navigate('Paywall', {feature});
}
