import {act} from '@testing-library/react-native';
import {adoptEntitlement} from '../../redux/pro';
import {localBilling} from '../../services/billing/localBilling';

const simulate = async state => {
  await act(async () => adoptEntitlement(await localBilling.simulate(state)));
};

// Both work before or after `launchApp`, and last through a relaunch.
export const becomePro = () => simulate('trial');
export const lapsePro = () => simulate('expired');
