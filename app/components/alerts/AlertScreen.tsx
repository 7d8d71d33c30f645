import type {StaticScreenProps} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {markRead, useAlerts} from '../../services/storage/alerts';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {AlertDetails} from './AlertDetails';
import {usePlacedAreas} from './usePlacedAreas';

type Props = StaticScreenProps<{id: string}>;

export function AlertScreen({route}: Props): ReactElement {
  const {id} = route.params;
  const alerts = useAlerts();
  const areas = usePlacedAreas();
  const alert = alerts?.find(each => each.id === id);
  const area = areas?.find(each => each.id === alert?.watchAreaId);
  useEffect(() => {
    markRead([id]);
  }, [id]);
  return (
    <Screen title="Alert">
      {alert && area && <AlertDetails alert={alert} place={area.place} />}
      {alerts && !alert && (
        <EmptyState
          icon="bell-off-outline"
          title="This alert has been deleted"
          advice="Your other alerts are in the Alerts tab."
        />
      )}
    </Screen>
  );
}
