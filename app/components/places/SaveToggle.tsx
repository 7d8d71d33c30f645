import {streetLine, type Address} from '@city/contract';
import {useState, type ReactElement} from 'react';
import {isProNow} from '../../redux/pro';
import {allows} from '../../services/billing/gates';
import {
  LABEL_MAX_CHARS,
  placeAt,
  placeLimitMessage,
  useSavedPlaces,
} from '../../services/storage/places';
import {colors} from '../../styles/tokens';
import {IconButton} from '../../ui/IconButton';
import {showToast} from '../../ui/Toaster';
import {useProGate} from '../paywall/useProGate';
import {DeletePlaceSheet} from './DeletePlaceSheet';
import {LabelSheet} from './LabelSheet';

type Props = {address: Address};

export function SaveToggle({address}: Props): ReactElement {
  const gate = useProGate();
  const saved = useSavedPlaces() ?? [];
  const place = placeAt(saved, address);
  const [sheet, setSheet] = useState<'save' | 'delete'>();
  const close = (): void => setSheet(undefined);
  const wanted = saved.length + 1;
  const askForLabel = (): void =>
    allows('places', isProNow(), wanted)
      ? setSheet('save')
      : showToast(placeLimitMessage(isProNow()));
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
          onPress={() => gate('places', askForLabel, wanted)}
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
