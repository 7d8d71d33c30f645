import type {NavigationState, PartialState} from '@react-navigation/native';
import type {FollowBrowserHistory} from './browserHistory';

type State = NavigationState | PartialState<NavigationState>;

const stepsBack = (state?: State): number =>
  state
    ? [...state.routes].reduce(
        (steps, route) => steps + stepsBack(route.state),
        state.history ? state.history.length - 1 : (state.index ?? 0),
      )
    : 0;

/**
 * Keeps one history entry for each step back. An entry holds only its number, so
 * the browser never learns an address. React Navigation's linking would lose the
 * step to Home after "Show on map", and Forward would revive deleted places.
 */
export const followBrowserHistory: FollowBrowserHistory = navigation => {
  const {history} = window;
  const inApp = (): number => stepsBack(navigation.getRootState());
  const inBrowser = (): number => history.state?.step ?? 0;
  let rewinding = false;

  function catchUp(): void {
    if (rewinding) {
      return;
    }
    for (let step = inBrowser() + 1; step <= inApp(); step++) {
      history.pushState({step}, '');
    }
    rewinding = inBrowser() > inApp();
    if (rewinding) {
      history.go(inApp() - inBrowser());
    }
  }

  function arrive(): void {
    const steps = rewinding ? 0 : inApp() - inBrowser();
    rewinding = false;
    for (let taken = 0; taken < steps; taken++) {
      navigation.goBack();
    }
    catchUp();
  }

  catchUp();
  const unsubscribe = navigation.addListener('state', catchUp);
  window.addEventListener('popstate', arrive);
  return () => {
    unsubscribe();
    window.removeEventListener('popstate', arrive);
  };
};
