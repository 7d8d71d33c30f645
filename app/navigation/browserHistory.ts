import type {
  NavigationContainerRef,
  ParamListBase,
} from '@react-navigation/native';

/** Ties a browser's Back button to the screens. Returns the way to stop. */
export type FollowBrowserHistory = (
  navigation: NavigationContainerRef<ParamListBase>,
) => () => void;

/** React Navigation follows Android's Back button by itself. */
export const followBrowserHistory: FollowBrowserHistory = () => () => {};
