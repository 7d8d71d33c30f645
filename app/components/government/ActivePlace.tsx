import {streetLine, type Address} from '@city/contract';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {dotted} from '../../common/lists';
import {placeAt, useSavedPlaces} from '../../services/storage/places';
import {layout} from '../../styles/layout';
import {colors, radius, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';

type Props = {address: Address | null; onPress(): void};

export function ActivePlace({address, onPress}: Props): ReactElement {
  const places = useSavedPlaces() ?? [];
  const name = address
    ? dotted(
        ...new Set([
          placeAt(places, address)?.label,
          streetLine(address.label),
        ]),
      )
    : 'All of New York City';
  return (
    <Touchable
      aria-label={`Change place: ${name}`}
      onPress={onPress}
      style={[layout.row, styles.place]}>
      <Icon name="map-marker" size={20} color={colors.accentText} />
      <AppText variant="strong" numberOfLines={2} style={layout.fill}>
        {name}
      </AppText>
      <AppText variant="strong" color={colors.accentText}>
        Change
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  place: {
    marginHorizontal: space.gutter,
    padding: space.m,
    backgroundColor: colors.field,
    borderRadius: radius.field,
  },
});
