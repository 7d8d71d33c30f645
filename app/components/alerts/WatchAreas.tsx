import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useAllowed} from '../../redux/pro';
import {layout} from '../../styles/layout';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Notice} from '../../ui/Notice';
import {REASONS} from '../paywall/proWording';
import {useProGate} from '../paywall/useProGate';
import {AddAreaSheet} from './AddAreaSheet';
import {PermissionBanner} from './PermissionBanner';
import type {PlacedArea} from './usePlacedAreas';
import {WatchAreaCard} from './WatchAreaCard';

type Props = {areas: PlacedArea[]};

export function WatchAreas({areas}: Props): ReactElement {
  const navigation = useNavigation();
  const allowed = useAllowed('alerts');
  const gate = useProGate();
  const [adding, setAdding] = useState(false);
  const none = areas.length === 0;
  return (
    <View style={layout.stack}>
      {none ? (
        <EmptyState
          icon="bell-outline"
          title={allowed ? 'Watch your block' : REASONS.alerts}
          advice="Hear about new violations, 311 complaints, street conditions, permits and police figures near a saved place."
        />
      ) : (
        <>
          {allowed ? (
            <PermissionBanner />
          ) : (
            <Notice
              tone="accent"
              icon="lock-outline"
              text="Alerts need Pro. Your watch areas are disabled, and kept for when you upgrade."
              action={{
                label: 'Upgrade',
                onPress: () =>
                  navigation.navigate('Paywall', {feature: 'alerts'}),
              }}
            />
          )}
          <AppText variant="heading" role="heading">
            Watch areas
          </AppText>
        </>
      )}
      {areas.map(area => (
        <WatchAreaCard key={area.id} area={area} />
      ))}
      {(allowed || none) && (
        <Button
          look={none ? 'primary' : 'tinted'}
          icon="plus"
          label="Add a watch area"
          onPress={() => gate('alerts', () => setAdding(true))}
        />
      )}
      {adding && <AddAreaSheet onClose={() => setAdding(false)} />}
    </View>
  );
}
