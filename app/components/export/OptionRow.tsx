import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {AppText} from '../../ui/AppText';
import {Chip} from '../../ui/Chip';

type Props<Value> = {
  label: string;
  /** The values, by their labels. */
  options: Record<string, Value>;
  chosen: Value;
  onChoose(value: Value): void;
};

export function OptionRow<Value>({
  label,
  options,
  chosen,
  onChoose,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      <AppText variant="heading" style={styles.label}>
        {label}
      </AppText>
      {Object.entries(options).map(([name, value]) => (
        <Chip
          key={name}
          label={name}
          selected={value === chosen}
          onPress={() => onChoose(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({label: {minWidth: 68}});
