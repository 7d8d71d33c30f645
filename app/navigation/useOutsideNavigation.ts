import {
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
  type ParamListBase,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {notifier} from '../services/push/notifier';
import {followBrowserHistory} from './browserHistory';

type ContainerProps = {
  ref: NavigationContainerRefWithCurrent<ParamListBase>;
  onReady(): void;
};

/** Props for the navigation container. Once it is ready, it follows tapped notifications and a browser's Back button. */
export function useOutsideNavigation(): ContainerProps {
  const ref = useNavigationContainerRef<ParamListBase>();
  const [ready, setReady] = useState(false);
  useEffect(
    () =>
      ready ? notifier.onTap(id => ref.navigate('Alert', {id})) : undefined,
    [ready, ref],
  );
  useEffect(
    () => (ready ? followBrowserHistory(ref) : undefined),
    [ready, ref],
  );
  return {ref, onReady: () => setReady(true)};
}
