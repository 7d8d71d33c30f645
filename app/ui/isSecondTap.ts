import type {GestureResponderEvent} from 'react-native';

const WITHIN_MS = 300;
const WITHIN_POINTS = 20;

let last = {timestamp: -Infinity, pageX: 0, pageY: 0};

/** Whether a press is the second half of a double tap. Call it once for each press. */
export function isSecondTap({nativeEvent}: GestureResponderEvent): boolean {
  const {timestamp, pageX, pageY} = nativeEvent;
  const first = last;
  last = {timestamp, pageX, pageY};
  return (
    timestamp - first.timestamp < WITHIN_MS &&
    Math.hypot(pageX - first.pageX, pageY - first.pageY) < WITHIN_POINTS
  );
}
