import {
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
  type ParamListBase,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {notifier} from '../services/push/notifier';

type ContainerProps = {
  ref: NavigationContainerRefWithCurrent<ParamListBase>;
  onReady(): void;
};

/** Props for the navigation container. Once it is ready, a tapped notification opens its alert. */
export function useNotificationTaps(): ContainerProps {
  const ref = useNavigationContainerRef<ParamListBase>();
  const [ready, setReady] = useState(false);
  useEffect(
    () =>
      ready ? notifier.onTap(id => ref.navigate('Alert', {id})) : undefined,
    [ready, ref],
  );
  return {ref, onReady: () => setReady(true)};
}
