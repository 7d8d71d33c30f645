import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {layout} from '../../styles/layout';
import {space} from '../../styles/tokens';
import {Screen} from '../../ui/Screen';
import {TextField} from '../../ui/TextField';
import {SavedPlaces} from '../places/SavedPlaces';
import {ExampleAddresses} from './ExampleAddresses';
import {SearchOutcome} from './SearchOutcome';
import {useSearch} from './useSearch';

export function SearchScreen(): ReactElement {
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const search = useSearch(typed);
  const [first, second] = search.status === 'found' ? search.addresses : [];
  const openOnlyMatch = (): void => {
    if (first && !second) {
      navigation.navigate('Report', {address: first});
    }
  };
  return (
    <Screen title="Search">
      <View style={layout.gutters}>
        <TextField
          label="Address"
          placeholder="House number and street"
          icon="magnify"
          autoFocus
          autoCapitalize="words"
          returnKeyType="search"
          editable={search.status !== 'offline'}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={openOnlyMatch}
        />
      </View>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}>
        <SearchOutcome search={search} />
        {['idle', 'offline', 'failed'].includes(search.status) && (
          <SavedPlaces />
        )}
        {search.status === 'idle' && <ExampleAddresses onChoose={setTyped} />}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({page: {gap: space.l, padding: space.gutter}});
