import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {colors, fonts} from '../../styles/tokens';

const MOST_SHOWN = 99;

/** The tab is mounted at launch, so the badge is there before the tab is first opened. */
export function useUnreadBadge(count: number): void {
  const navigation = useNavigation();
  useEffect(() => {
    const options: BottomTabNavigationOptions = {
      tabBarBadge: count > MOST_SHOWN ? `${MOST_SHOWN}+` : count || undefined,
      tabBarBadgeStyle: {
        backgroundColor: colors.accentText,
        fontFamily: fonts.semiBold,
        fontWeight: 'normal',
        fontSize: 11,
        lineHeight: 18,
      },
      tabBarAccessibilityLabel: count ? `Alerts, ${count} unread` : 'Alerts',
    };
    navigation.setOptions(options);
  }, [navigation, count]);
}
