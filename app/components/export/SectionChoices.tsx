import {SECTION_KINDS, type Address, type SectionKind} from '@city/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {SectionChoice} from './SectionChoice';

type Props = {
  address: Address;
  chosen: SectionKind[];
  onChoose(sections: SectionKind[]): void;
};

export function SectionChoices({
  address,
  chosen,
  onChoose,
}: Props): ReactElement {
  // Keeps the report's order, whatever the order of the taps.
  const toggle = (tapped: SectionKind): void =>
    onChoose(
      SECTION_KINDS.filter(kind => chosen.includes(kind) !== (kind === tapped)),
    );
  return (
    <View>
      <View style={layout.wrap}>
        <AppText variant="heading" role="heading">
          Sections
        </AppText>
        <AppText variant="caption" style={layout.fill} aria-live="polite">
          {chosen.length > 0
            ? `${chosen.length} of ${SECTION_KINDS.length}`
            : 'Choose at least one'}
        </AppText>
        <Button
          look="plain"
          label="All"
          spokenLabel="All sections"
          onPress={() => onChoose([...SECTION_KINDS])}
        />
        <Button
          look="plain"
          label="None"
          spokenLabel="None of the sections"
          onPress={() => onChoose([])}
        />
      </View>
      {SECTION_KINDS.map(kind => (
        <SectionChoice
          key={kind}
          kind={kind}
          address={address}
          checked={chosen.includes(kind)}
          onPress={() => toggle(kind)}
        />
      ))}
    </View>
  );
}
