import type {ReactElement} from 'react';
import {tones} from '../styles/tokens';
import {AppText} from './AppText';

type Props = {text: string | false | null};

export function FormError({text}: Props): ReactElement | null {
  return text ? (
    <AppText role="alert" aria-live="polite" color={tones.danger.text}>
      {text}
    </AppText>
  ) : null;
}
