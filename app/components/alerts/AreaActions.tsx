import {useState, type ReactElement} from 'react';
import {
  deleteWatchArea,
  editWatchArea,
} from '../../services/storage/watchAreas';
import {colors} from '../../styles/tokens';
import {ConfirmSheet} from '../../ui/ConfirmSheet';
import {IconButton} from '../../ui/IconButton';
import {Sheet} from '../../ui/Sheet';
import {useProGate} from '../paywall/useProGate';
import type {PlacedArea} from './usePlacedAreas';
import {WatchForm} from './WatchForm';

type Props = {area: PlacedArea};

export function AreaActions({area}: Props): ReactElement {
  const {id, place} = area;
  const gate = useProGate();
  const [sheet, setSheet] = useState<'edit' | 'delete'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={`Edit the area around ${place.label}`}
        color={colors.secondary}
        onPress={() => gate('alerts', () => setSheet('edit'))}
      />
      <IconButton
        icon="trash-can-outline"
        label={`Delete the area around ${place.label}`}
        color={colors.secondary}
        onPress={() => setSheet('delete')}
      />
      {sheet === 'edit' && (
        <Sheet title="Edit watch area" onClose={close}>
          <WatchForm
            place={place}
            initial={area}
            onSave={watch => editWatchArea(id, watch)}
            onSaved={close}
          />
        </Sheet>
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title="Delete this watch area?"
          consequence={`Its alerts will be deleted too. “${place.label}” stays in your saved places.`}
          confirmLabel="Delete"
          onConfirm={() => deleteWatchArea(id)}
          onClose={close}
        />
      )}
    </>
  );
}
