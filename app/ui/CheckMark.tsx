import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Checkbox} from 'react-native-paper';

type Props = {checked: boolean};

/** Only a picture: the whole row that holds it is the control. */
export function CheckMark({checked}: Props): ReactElement {
  return (
    <View aria-hidden style={styles.box}>
      <Checkbox.Android role="img" status={checked ? 'checked' : 'unchecked'} />
    </View>
  );
}

const styles = StyleSheet.create({box: {pointerEvents: 'none'}});
