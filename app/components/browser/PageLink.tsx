import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';
import {useOpenPage} from './useOpenPage';

type Props = {label: string; url: string; note?: string; onOpen?(): void};

export function PageLink({label, url, note, onOpen}: Props): ReactElement {
  const openPage = useOpenPage();
  const open = (): void => {
    onOpen?.();
    openPage(url, label);
  };
  return (
    <Touchable role="link" onPress={open} style={layout.row}>
      <Icon name="open-in-new" size={18} color={colors.link} />
      <View style={layout.fill}>
        <AppText variant="strong" color={colors.link}>
          {label}
        </AppText>
        {note ? <AppText variant="caption">{note}</AppText> : null}
      </View>
    </Touchable>
  );
}
