import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Offer} from '../../services/billing/billing';
import {layout} from '../../styles/layout';
import {colors, radius, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';
import {PLANS} from './proWording';

type Props = {offer: Offer; selected: boolean; onPress(): void};

export function PlanOption({offer, selected, onPress}: Props): ReactElement {
  const {name, per} = PLANS[offer.planId];
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[layout.row, styles.plan, selected && styles.selected]}>
      <Icon
        name={selected ? 'radiobox-marked' : 'radiobox-blank'}
        color={selected ? colors.accentText : colors.secondary}
      />
      <AppText variant="lead" style={layout.fill}>
        {name}
      </AppText>
      <AppText style={layout.shrink}>
        <AppText variant="lead">{offer.price}</AppText> {per}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plan: {
    borderColor: colors.rule,
    borderRadius: radius.field,
    borderWidth: 2,
    padding: space.m,
  },
  selected: {borderColor: colors.accent},
});
