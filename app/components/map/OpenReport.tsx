import type {MapRecord} from '@city/contract';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Button} from '../../ui/Button';
import {Notice} from '../../ui/Notice';
import {addressOfRecord} from './addressOfRecord';

type Props = {record: MapRecord; onOpen(): void};

export function OpenReport({record, onOpen}: Props): ReactElement {
  const navigation = useNavigation();
  const {mutate, isPending, error} = useMutation({mutationFn: addressOfRecord});
  // Given to `mutate`, the callback is dropped if the card is closed meanwhile.
  const open = (): void =>
    mutate(record, {
      onSuccess(address) {
        onOpen();
        navigation.navigate('Report', {address});
      },
    });
  return (
    <>
      {error && <Notice tone="caution" text={error.message} />}
      <Button label="Open address report" busy={isPending} onPress={open} />
    </>
  );
}
