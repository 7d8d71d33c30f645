import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {askForLocation} from '../../redux/locationAccess';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Sheet} from '../../ui/Sheet';

type Props = {onDone(): void};

export function LocationPrompt({onDone}: Props): ReactElement {
  const ask = useMutation({mutationFn: askForLocation, onSettled: onDone});
  return (
    <Sheet title="Use your location?" onClose={onDone}>
      <AppText>
        “Near me” opens the report for the address nearest to you. Your location
        is read only when you tap it, and search works without it.
      </AppText>
      <Button
        icon="crosshairs-gps"
        label="Use my location"
        busy={ask.isPending}
        onPress={ask.mutate}
      />
      <Button look="secondary" label="Not now" onPress={onDone} />
    </Sheet>
  );
}
