import {streetLine, type Address} from '@city/contract';
import {useState, type ReactElement} from 'react';
import {
  LABEL_MAX_CHARS,
  placeAt,
  useSavedPlaces,
} from '../../services/storage/places';
import {colors} from '../../styles/tokens';
import {IconButton} from '../../ui/IconButton';
import {DeletePlaceSheet} from './DeletePlaceSheet';
import {LabelSheet} from './LabelSheet';

type Props = {address: Address};

export function SaveToggle({address}: Props): ReactElement {
  const place = placeAt(useSavedPlaces() ?? [], address);
  const [sheet, setSheet] = useState<'save' | 'delete'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      {place ? (
        <IconButton
          icon="bookmark"
          label="Remove from saved places"
          color={colors.accentText}
          onPress={() => setSheet('delete')}
        />
      ) : (
        <IconButton
          icon="bookmark-outline"
          label="Save this place"
          onPress={() => setSheet('save')}
        />
      )}
      {sheet === 'save' && (
        <LabelSheet
          title="Save this place"
          address={address}
          initialLabel={streetLine(address.label).slice(0, LABEL_MAX_CHARS)}
          onClose={close}
        />
      )}
      {sheet === 'delete' && place && (
        <DeletePlaceSheet place={place} onClose={close} />
      )}
    </>
  );
}
