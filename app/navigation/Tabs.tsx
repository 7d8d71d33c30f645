import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {AlertsScreen} from '../components/alerts/AlertsScreen';
import {GovernmentScreen} from '../components/government/GovernmentScreen';
import {HomeScreen} from '../components/home/HomeScreen';
import {MapScreen} from '../components/map/MapScreen';
import {NewsScreen} from '../components/news/NewsScreen';
import {colors, fonts} from '../styles/tokens';
import {Icon, type IconName} from '../ui/Icon';

const icons = (
  atRest: IconName,
  active: IconName,
): BottomTabNavigationOptions => ({
  tabBarIcon: ({focused}) => (
    <Icon
      name={focused ? active : atRest}
      size={24}
      color={focused ? colors.accent : colors.secondary}
    />
  ),
});

export const Tabs = createBottomTabNavigator({
  screenOptions: {
    headerShown: false,
    tabBarActiveTintColor: colors.title,
    tabBarInactiveTintColor: colors.secondary,
    tabBarLabelPosition: 'below-icon',
    // The bar's height is fixed, so larger labels would be cut off.
    tabBarAllowFontScaling: false,
    tabBarIconStyle: {height: 24},
    tabBarLabelStyle: {
      fontFamily: fonts.semiBold,
      fontWeight: 'normal',
      lineHeight: 14,
      // On a narrow phone, "Government" needs the tab's padding too.
      marginHorizontal: -5,
      maxWidth: 96,
    },
  },
  screens: {
    Home: {screen: HomeScreen, options: icons('home-outline', 'home')},
    Map: {screen: MapScreen, options: icons('map-outline', 'map')},
    Government: {
      screen: GovernmentScreen,
      options: icons('bank-outline', 'bank'),
    },
    News: {
      screen: NewsScreen,
      options: icons('newspaper-variant-outline', 'newspaper-variant'),
    },
    Alerts: {
      screen: AlertsScreen,
      options: {...icons('bell-outline', 'bell'), lazy: false},
    },
  },
});
