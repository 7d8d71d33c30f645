import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

/** Tells the query client when the app is in front and when it has a network. */
export function followConnectivity(): void {
  // Left on, NetInfo polls a Google address on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({isConnected}) =>
      setOnline(isConnected !== false),
    ),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
