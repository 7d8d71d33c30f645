import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {floating, radius} from '../../styles/tokens';
import {Notice} from '../../ui/Notice';

type Props = ComponentProps<typeof Notice>;

/** A notice that floats over the map. */
export function Banner(notice: Props): ReactElement {
  return (
    <View style={styles.banner}>
      <Notice {...notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {...floating, borderRadius: radius.field},
});
