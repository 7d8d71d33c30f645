import {
  createStaticNavigation,
  type StaticParamList,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {AlertScreen} from '../components/alerts/AlertScreen';
import {BrowserScreen} from '../components/browser/BrowserScreen';
import {HistoryScreen} from '../components/history/HistoryScreen';
import {SnapshotScreen} from '../components/history/SnapshotScreen';
import {OnboardingScreen} from '../components/onboarding/OnboardingScreen';
import {PaywallScreen} from '../components/paywall/PaywallScreen';
import {RecordsScreen} from '../components/report/records/RecordsScreen';
import {ReportScreen} from '../components/report/ReportScreen';
import {SearchScreen} from '../components/search/SearchScreen';
import {SettingsScreen} from '../components/settings/SettingsScreen';
import {SourcesScreen} from '../components/settings/SourcesScreen';
import {useAppSelector} from '../redux/store';
import {Tabs} from './Tabs';

const useOnboarded = (): boolean =>
  useAppSelector(({settings}) => settings.onboarded);
const useFirstLaunch = (): boolean => !useOnboarded();

const stack = createNativeStackNavigator({
  screenOptions: {headerShown: false},
  groups: {
    firstLaunch: {if: useFirstLaunch, screens: {Onboarding: OnboardingScreen}},
    onboarded: {
      if: useOnboarded,
      screens: {
        Tabs,
        Search: SearchScreen,
        Report: ReportScreen,
        Records: RecordsScreen,
        History: HistoryScreen,
        Snapshot: SnapshotScreen,
        Alert: AlertScreen,
        Browser: BrowserScreen,
        Paywall: PaywallScreen,
        Settings: SettingsScreen,
        Sources: SourcesScreen,
      },
    },
  },
});

// Each screen's own props type its route, wherever `useNavigation` is called.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof stack> {}
  }
}

export const Routes = createStaticNavigation(stack);
