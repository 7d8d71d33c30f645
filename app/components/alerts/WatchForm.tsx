import {
  ALERT_CATEGORIES,
  watchSchema,
  type AlertCategory,
  type Watch,
} from '@city/contract';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {formatDistance} from '../../common/numbers';
import {CATEGORIES} from '../../notifications/categories';
import {checkAlerts} from '../../notifications/checkAlerts';
import {DAILY_ALERTS} from '../../notifications/raiseAlerts';
import {useAppSelector} from '../../redux/store';
import type {SavedPlace} from '../../services/storage/places';
import {layout} from '../../styles/layout';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Chip} from '../../ui/Chip';
import {FormError} from '../../ui/FormError';
import {PlaceName} from '../places/PlaceName';

const RADII_M = [100, 150, 250, 500, 1000];

type Props = {
  place: SavedPlace;
  initial: Watch;
  onSave(watch: Watch): Promise<void>;
  onSaved(): void;
};

export function WatchForm({
  place,
  initial,
  onSave,
  onSaved,
}: Props): ReactElement {
  const units = useAppSelector(({settings}) => settings.units);
  const [radiusM, setRadiusM] = useState(initial.radiusM);
  const [categories, setCategories] = useState(initial.categories);
  const toggle = (category: AlertCategory): void =>
    setCategories(
      ALERT_CATEGORIES.filter(
        each => categories.includes(each) !== (each === category),
      ),
    );
  const save = useMutation({
    mutationFn: () => onSave({radiusM, categories}),
    onSuccess() {
      onSaved();
      checkAlerts();
    },
  });
  const invalid = watchSchema.safeParse({radiusM, categories}).error?.issues[0];
  return (
    <>
      <PlaceName place={place} />
      <View role="radiogroup" aria-label="Radius">
        <AppText variant="label">Radius</AppText>
        <View style={layout.wrap}>
          {RADII_M.map(metres => (
            <Chip
              key={metres}
              label={formatDistance(metres, units)}
              selected={metres === radiusM}
              onPress={() => setRadiusM(metres)}
            />
          ))}
        </View>
      </View>
      <View role="group" aria-label="Watch for">
        <AppText variant="label">Watch for</AppText>
        <View style={layout.wrap}>
          {ALERT_CATEGORIES.map(category => (
            <Chip
              key={category}
              role="checkbox"
              label={CATEGORIES[category].name}
              selected={categories.includes(category)}
              onPress={() => toggle(category)}
            />
          ))}
        </View>
      </View>
      <FormError
        text={
          invalid?.message ??
          (save.isError &&
            'The area could not be saved. Check that your device has free space.')
        }
      />
      <Button
        label="Save"
        disabled={Boolean(invalid)}
        busy={save.isPending}
        onPress={save.mutate}
      />
      <AppText variant="caption">
        Checked at most once an hour. After {DAILY_ALERTS} alerts in a day, the
        rest come as one summary. The police publish crime figures once a
        quarter.
      </AppText>
    </>
  );
}
