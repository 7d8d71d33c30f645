import {memo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../../styles/layout';
import {colors, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Badge} from '../../../ui/Badge';
import {Icon} from '../../../ui/Icon';
import {Touchable} from '../../../ui/Touchable';
import type {RowView} from '../model/blocks';
import {RecordSheet} from './RecordSheet';

type Props = {row: RowView};

function Row({row}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const {title, subtitle, meta, badge} = row;
  return (
    <>
      <Touchable
        testID="record"
        onPress={() => setOpen(true)}
        style={[layout.row, layout.ruled, styles.row]}>
        <View style={styles.words}>
          <AppText variant="strong" numberOfLines={3}>
            {title}
          </AppText>
          {subtitle ? <AppText numberOfLines={3}>{subtitle}</AppText> : null}
          {meta ? <AppText variant="caption">{meta}</AppText> : null}
        </View>
        {badge ? (
          <Badge {...badge} />
        ) : (
          <Icon name="chevron-right" size={20} color={colors.secondary} />
        )}
      </Touchable>
      {open && <RecordSheet row={row} onClose={() => setOpen(false)} />}
    </>
  );
}

export const RecordRow = memo(Row);

const styles = StyleSheet.create({
  row: {paddingVertical: space.m},
  words: {flex: 1, gap: 2},
});
