import {useState, type ReactElement} from 'react';
import type {SavedPlace} from '../../services/storage/places';
import {tones} from '../../styles/tokens';
import {IconButton} from '../../ui/IconButton';
import {DeletePlaceSheet} from './DeletePlaceSheet';
import {LabelSheet} from './LabelSheet';

type Props = {place: SavedPlace};

export function PlaceActions({place}: Props): ReactElement {
  const [sheet, setSheet] = useState<'rename' | 'delete'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={`Rename ${place.label}`}
        onPress={() => setSheet('rename')}
      />
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${place.label}`}
        color={tones.danger.text}
        onPress={() => setSheet('delete')}
      />
      {sheet === 'rename' && (
        <LabelSheet
          title="Rename this place"
          address={place.address}
          initialLabel={place.label}
          onClose={close}
        />
      )}
      {sheet === 'delete' && <DeletePlaceSheet place={place} onClose={close} />}
    </>
  );
}
