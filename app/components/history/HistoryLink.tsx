import type {Address} from '@city/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {placeAt, useSavedPlaces} from '../../services/storage/places';
import {Button} from '../../ui/Button';
import {useProGate} from '../paywall/useProGate';
import {useKeepSnapshot} from './useKeepSnapshot';

type Props = {address: Address};

/** On a saved place's report: adds that report to its history, and leads there. */
export function HistoryLink({address}: Props): ReactElement | null {
  const navigation = useNavigation();
  const gate = useProGate();
  const place = placeAt(useSavedPlaces() ?? [], address);
  useKeepSnapshot(place?.id, address);
  return place ? (
    <Button
      look="tinted"
      icon="history"
      label="Report history"
      onPress={() =>
        gate('history', () => navigation.navigate('History', {place}))
      }
    />
  ) : null;
}
