import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {layout} from '../styles/layout';
import {colors, space} from '../styles/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

type Props = {
  title: string;
  /** A tab has no way back, and the tab bar keeps it off the home bar. */
  tab?: boolean;
  actions?: ReactNode;
  children: ReactNode;
};

export function Screen({title, tab, actions, children}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <SafeAreaView edges={tab ? [] : ['bottom']} style={styles.screen}>
      <View style={[styles.bar, tab && styles.tabBar]}>
        {!tab && (
          <IconButton
            icon="arrow-left"
            label="Back"
            onPress={navigation.goBack}
          />
        )}
        <AppText
          variant="title"
          role="heading"
          numberOfLines={1}
          style={layout.fill}>
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.surface},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.xs,
  },
  tabBar: {paddingLeft: space.gutter},
});
