import {Picker} from '@react-native-picker/picker';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {unitsChosen} from '../../redux/settings';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import {colors, fonts, radius, space, TOUCH_TARGET} from '../../styles/tokens';

export function UnitsPicker(): ReactElement {
  const dispatch = useAppDispatch();
  const units = useAppSelector(({settings}) => settings.units);
  return (
    <View style={styles.field}>
      <Picker
        accessibilityLabel="Distance units"
        mode="dropdown"
        dropdownIconColor={colors.title}
        selectedValue={units}
        onValueChange={chosen => dispatch(unitsChosen(chosen))}
        style={[styles.text, styles.picker]}
        itemStyle={[styles.text, styles.iosWheel]}>
        <Picker.Item label="Feet and miles" value="imperial" />
        <Picker.Item label="Meters and kilometers" value="metric" />
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    backgroundColor: colors.field,
    borderRadius: radius.field,
    paddingHorizontal: space.s,
  },
  text: {color: colors.title, fontFamily: fonts.regular, fontSize: 16},
  picker: {
    backgroundColor: colors.field,
    borderWidth: 0,
    minHeight: TOUCH_TARGET,
  },
  iosWheel: {height: 120},
});
