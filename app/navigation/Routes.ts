import {
  createStaticNavigation,
  type StaticParamList,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {BrowserScreen} from '../components/browser/BrowserScreen';
import {PaywallScreen} from '../components/paywall/PaywallScreen';
import {RecordsScreen} from '../components/report/records/RecordsScreen';
import {ReportScreen} from '../components/report/ReportScreen';
import {SearchScreen} from '../components/search/SearchScreen';
import {Tabs} from './Tabs';

const stack = createNativeStackNavigator({
  screenOptions: {headerShown: false},
  screens: {
    Tabs,
    Search: SearchScreen,
    Report: ReportScreen,
    Records: RecordsScreen,
    Browser: BrowserScreen,
    Paywall: PaywallScreen,
  },
});

// Each screen's own props type its route, wherever `useNavigation` is called.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof stack> {}
  }
}

export const Routes = createStaticNavigation(stack);
