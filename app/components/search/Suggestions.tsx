import {streetLine, type Address} from '@city/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ListRow} from '../../ui/ListRow';
import {useReadyReports} from '../report/useReadyReports';

type Props = {addresses: Address[]};

export function Suggestions({addresses}: Props): ReactElement {
  const navigation = useNavigation();
  useReadyReports(addresses);
  return (
    <View testID="suggestions">
      {addresses.map(address => {
        const {label, bin} = address;
        const street = streetLine(label);
        const area = label.slice(street.length + 2);
        // The city gives some buildings the same address.
        const shared = addresses.some(
          other => other !== address && other.label === label,
        );
        return (
          <ListRow
            key={`${label} ${bin}`}
            icon="map-marker-outline"
            title={street}
            subtitle={shared && bin ? `${area} · Building ${bin}` : area}
            onPress={() => navigation.navigate('Report', {address})}
          />
        );
      })}
    </View>
  );
}
