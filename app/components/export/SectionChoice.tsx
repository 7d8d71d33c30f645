import type {Address, SectionKind} from '@city/contract';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {layout} from '../../styles/layout';
import {tones} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {CheckMark} from '../../ui/CheckMark';
import {Touchable} from '../../ui/Touchable';
import {SECTION_NAMES} from '../report/model/sectionNames';
import {useReadiness} from './useReadiness';

type Props = {
  kind: SectionKind;
  address: Address;
  checked: boolean;
  onPress(): void;
};

export function SectionChoice({
  kind,
  address,
  checked,
  onPress,
}: Props): ReactElement {
  const {words, flawed} = useReadiness(kind, address);
  const {title} = SECTION_NAMES[kind];
  return (
    <Touchable
      role="checkbox"
      aria-label={`${title}, ${words}`}
      aria-checked={checked}
      onPress={onPress}
      style={[layout.row, layout.ruled]}>
      <CheckMark checked={checked} />
      <AppText variant="strong" style={layout.fill}>
        {title}
      </AppText>
      <AppText
        variant="caption"
        color={flawed ? tones.caution.text : undefined}
        style={styles.state}>
        {words}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  state: {maxWidth: '40%', textAlign: 'right'},
});
