import type * as Native from './isSecondTap';

/** A browser counts the clicks itself. */
export const isSecondTap: typeof Native.isSecondTap = ({nativeEvent}) =>
  'detail' in nativeEvent && nativeEvent.detail === 2;
