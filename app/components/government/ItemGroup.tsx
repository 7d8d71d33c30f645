import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import type {Group} from './groupItems';
import {ItemCard} from './ItemCard';

/** Few enough that a busy borough does not bury the citywide items. */
const AT_FIRST = 8;
const AT_A_TIME = 25;

type Props = {group: Group};

export function ItemGroup({
  group: {heading, note, items},
}: Props): ReactElement {
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <View role="region" aria-label={heading} style={styles.group}>
      <AppText variant="heading" role="heading">
        {heading}
      </AppText>
      {note ? <AppText color={colors.secondary}>{note}</AppText> : null}
      {items.slice(0, shown).map(item => (
        <ItemCard key={item.id} item={item} />
      ))}
      {items.length > shown && (
        <Button
          look="plain"
          label={`Show more (${items.length - shown} left)`}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: space.m, marginBottom: space.m},
});
