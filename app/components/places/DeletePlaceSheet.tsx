import type {ReactElement} from 'react';
import {deletePlace, type SavedPlace} from '../../services/storage/places';
import {ConfirmSheet} from '../../ui/ConfirmSheet';

type Props = {place: SavedPlace; onClose(): void};

export function DeletePlaceSheet({place, onClose}: Props): ReactElement {
  return (
    <ConfirmSheet
      title="Delete this place?"
      consequence={`“${place.label}” will be removed from your saved places, along with any watch areas, alerts and report history that it has.`}
      confirmLabel="Delete"
      onConfirm={() => deletePlace(place.id)}
      onClose={onClose}
    />
  );
}
