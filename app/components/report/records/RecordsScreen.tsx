import {streetLine, type Address, type SectionKind} from '@city/contract';
import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {
  ActivityIndicator,
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type ListRenderItem,
} from 'react-native';
import {dotted} from '../../../common/lists';
import {layout} from '../../../styles/layout';
import {colors, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Chip} from '../../../ui/Chip';
import {EmptyState} from '../../../ui/EmptyState';
import {Notice} from '../../../ui/Notice';
import {Screen} from '../../../ui/Screen';
import {TextField} from '../../../ui/TextField';
import type {RowView} from '../model/blocks';
import {SECTION_NAMES} from '../model/sectionNames';
import type {RowFilter} from './filterRows';
import {RecordRow} from './RecordRow';
import {useRecords} from './useRecords';

type Props = StaticScreenProps<{address: Address; kind: SectionKind}>;

const renderRow: ListRenderItem<RowView> = ({item}) => <RecordRow row={item} />;

export function RecordsScreen({route}: Props): ReactElement {
  const {address, kind} = route.params;
  const [filter, setFilter] = useState<RowFilter>({text: ''});
  const {rows, tags, extent, gaps, loading, failure, loadRest, retry} =
    useRecords(kind, address, filter);
  return (
    <Screen title={SECTION_NAMES[kind].title}>
      <View style={layout.gutters}>
        <TextField
          label="Filter records"
          placeholder="Filter"
          icon="magnify"
          value={filter.text}
          onChangeText={text => setFilter({...filter, text})}
        />
      </View>
      {tags.length > 1 && (
        <View role="radiogroup" aria-label="Kind of record">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.row, layout.gutters]}>
            {[undefined, ...tags].map(tag => (
              <Chip
                key={tag ?? ''}
                label={tag ?? 'All'}
                selected={filter.tag === tag}
                onPress={() => setFilter({...filter, tag})}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <FlatList
        testID="records"
        data={rows}
        renderItem={renderRow}
        onEndReached={loadRest}
        windowSize={7}
        // A row or two in every frame, rather than many in every few.
        maxToRenderPerBatch={3}
        updateCellsBatchingPeriod={0}
        scrollEventThrottle={16}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.gutters}
        ListHeaderComponent={
          <View style={styles.edge}>
            {gaps.length > 0 && <Notice tone="caution" text={gaps.join(' ')} />}
            <AppText variant="caption" aria-live="polite">
              {dotted(streetLine(address.label), rows.length > 0 && extent)}
            </AppText>
          </View>
        }
        ListEmptyComponent={
          loading || failure ? null : (
            <EmptyState
              icon="filter-outline"
              title="No record matches"
              advice="Try fewer words, or another kind."
            />
          )
        }
        ListFooterComponent={
          <View style={styles.edge}>
            {loading && (
              <ActivityIndicator
                aria-label="Loading more records"
                color={colors.accent}
              />
            )}
            {failure && !loading ? (
              <Notice
                tone="caution"
                text={`Some records could not be loaded. ${failure}`}
                action={{label: 'Retry', onPress: retry}}
              />
            ) : null}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  edge: {gap: space.s, paddingVertical: space.m},
});
