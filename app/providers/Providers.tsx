import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {followEntitlement} from '../redux/pro';
import {restoreState, store} from '../redux/store';
import {queryClient} from '../services/api/queryClient';
import {followConnectivity} from '../services/connectivity';
import {paperTheme} from '../styles/themes';

type Props = {children: ReactNode};

export function Providers({children}: Props): ReactElement {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    followConnectivity();
    restoreState().then(() => setRestored(true));
  }, []);
  useEffect(() => (restored ? followEntitlement() : undefined), [restored]);
  return (
    <StoreProvider store={store}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PaperProvider theme={paperTheme}>
              {restored && children}
            </PaperProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </StoreProvider>
  );
}
