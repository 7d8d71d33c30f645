import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, shadow, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Touchable} from '../../ui/Touchable';
import {useOpenPage} from '../browser/useOpenPage';

type Props = {
  title: string;
  page: {url: string; title: string};
  tile: ReactNode;
  children: ReactNode;
};

/** An item that opens its official page. */
export function FeedCard({title, page, tile, children}: Props): ReactElement {
  const openPage = useOpenPage();
  return (
    <Touchable
      role="link"
      onPress={() => openPage(page.url, page.title)}
      style={styles.card}>
      <View style={styles.tile}>{tile}</View>
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={4}>
          {title}
        </AppText>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow,
    flexDirection: 'row',
    gap: space.m,
    padding: space.m,
    backgroundColor: colors.surface,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    minHeight: 56,
    padding: space.xs,
    backgroundColor: colors.accentTint,
    borderRadius: radius.small,
  },
  words: {flex: 1, justifyContent: 'center', gap: 2},
});
