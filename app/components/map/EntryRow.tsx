import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDay} from '../../common/dates';
import {dotted} from '../../common/lists';
import {layout} from '../../styles/layout';
import {space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Badge} from '../../ui/Badge';
import {Touchable} from '../../ui/Touchable';
import {useReader} from '../report/useReader';
import {MarkDisc} from './MarkDisc';
import {LAYER_NAMES} from './model/layerNames';
import {entryMark} from './model/marks';
import type {Entry} from './model/pins';
import {recordRow} from './model/recordRow';

type Props = {entry: Entry; onPress(): void};

export function EntryRow({entry, onPress}: Props): ReactElement {
  const {title, subtitle, badge} = recordRow(entry.record, useReader());
  const {date} = entry.record;
  return (
    <Touchable
      testID="stacked-record"
      onPress={onPress}
      style={[layout.row, layout.ruled, styles.row]}>
      <MarkDisc {...entryMark(entry)} />
      <View style={layout.fill}>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? <AppText numberOfLines={2}>{subtitle}</AppText> : null}
        <AppText variant="caption">
          {dotted(LAYER_NAMES[entry.layer].title, date && formatDay(date))}
        </AppText>
      </View>
      {badge && <Badge {...badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: space.m}});
