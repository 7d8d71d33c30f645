import {OUTSIDE_CITY_MESSAGE} from '@city/contract';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, type ReactElement} from 'react';
import {askForLocation, useLocationDenied} from '../../redux/locationAccess';
import {isOfflineFailure} from '../../services/api/client';
import {findNearestAddress} from '../../services/api/geocode';
import {currentPosition} from '../../services/location/position';
import {Button} from '../../ui/Button';
import {Notice} from '../../ui/Notice';
import {showToast} from '../../ui/Toaster';

function explain(error: Error): string {
  if (isOfflineFailure(error)) {
    return `${error.message}. Your saved places still open.`;
  }
  return error.message === OUTSIDE_CITY_MESSAGE
    ? `You seem to be outside the city. ${OUTSIDE_CITY_MESSAGE}.`
    : error.message;
}

export function NearMe(): ReactElement | null {
  const navigation = useNavigation();
  const denied = useLocationDenied();
  const {mutate, reset, isPending, error} = useMutation({
    mutationFn: async () =>
      (await askForLocation()) && findNearestAddress(await currentPosition()),
    onSuccess(address) {
      if (!address) {
        showToast(
          'To use “Near me”, allow location in your device’s settings.',
        );
      } else if (navigation.isFocused()) {
        navigation.navigate('Report', {address});
      }
    },
  });
  useEffect(() => navigation.addListener('blur', reset), [navigation, reset]);
  return denied ? null : (
    <>
      <Button
        icon="crosshairs-gps"
        look="tinted"
        label="Near me"
        busy={isPending}
        onPress={mutate}
      />
      {error && <Notice tone="caution" text={explain(error)} />}
    </>
  );
}
