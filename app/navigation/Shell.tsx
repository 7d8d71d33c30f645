import type {ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useAlertChecks} from '../notifications/useAlertChecks';
import {layout} from '../styles/layout';
import {navigationTheme} from '../styles/themes';
import {colors, COLUMN_WIDTH} from '../styles/tokens';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {Toaster} from '../ui/Toaster';
import {Routes} from './Routes';
import {SampleBanner} from './SampleBanner';
import {useOutsideNavigation} from './useOutsideNavigation';

const afterCrash = ({resetErrorBoundary}: FallbackProps): ReactElement => (
  <EmptyState
    icon="alert-outline"
    title="Something went wrong"
    advice="Your saved places are safe.">
    <Button label="Start again" onPress={resetErrorBoundary} />
  </EmptyState>
);

export function Shell(): ReactElement {
  const container = useOutsideNavigation();
  useAlertChecks();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={layout.fill}>
      <StatusBar barStyle="dark-content" />
      <View style={styles.column}>
        <SampleBanner />
        <ErrorBoundary fallbackRender={afterCrash}>
          <Routes
            {...container}
            theme={navigationTheme}
            documentTitle={{enabled: false}}
          />
        </ErrorBoundary>
        <Toaster />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
});
