import {useId} from 'react';
import type {GestureResponderEvent} from 'react-native';
import {isSecondTap} from './isSecondTap';

let lastControl: string | undefined;

/**
 * A double tap's first half often puts another control under the finger, such as
 * "Delete everything", which must not get the second half. Controls with one
 * `name` count as one, so that Back can be tapped twice in a row.
 */
export function useDeliberatePress(
  onPress: () => void,
  name?: string,
): (event?: GestureResponderEvent) => void {
  const id = useId();
  const control = name ?? id;
  return event => {
    const stray = event && isSecondTap(event) && control !== lastControl;
    lastControl = control;
    if (!stray) {
      onPress();
    }
  };
}
