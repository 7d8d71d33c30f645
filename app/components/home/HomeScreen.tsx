import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, radius, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {EmptyState} from '../../ui/EmptyState';
import {Icon} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {Screen} from '../../ui/Screen';
import {Touchable} from '../../ui/Touchable';
import {LatestNews} from '../news/LatestNews';
import {SavedPlaces} from '../places/SavedPlaces';
import {NearMe} from './NearMe';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      tab
      title="City Data Explorer"
      actions={
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      {/* Otherwise it would take the first tap on the rename sheet's Save, to close the keyboard. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}>
        <View style={layout.stack}>
          <Touchable
            onPress={() => navigation.navigate('Search')}
            style={[layout.row, styles.search]}>
            <Icon name="magnify" color={colors.secondary} />
            <AppText color={colors.secondary} style={layout.fill}>
              Search any New York City address
            </AppText>
          </Touchable>
          <NearMe />
        </View>
        <SavedPlaces
          editable
          whenEmpty={
            <EmptyState
              icon="home-search-outline"
              title="Search an address to save your block"
              advice="See its crime, violations, parking rules, schools and more, from the city’s own records."
            />
          }
        />
        <LatestNews />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {gap: space.l, padding: space.gutter, paddingTop: 0},
  search: {
    backgroundColor: colors.field,
    borderRadius: radius.field,
    padding: space.m,
  },
});
