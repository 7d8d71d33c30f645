import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {queryClient} from '../../services/api/queryClient';
import {billing} from '../../services/billing/billing';
import {clearCache} from '../../services/storage/cache';
import {ConfirmSheet} from '../../ui/ConfirmSheet';
import {ListRow} from '../../ui/ListRow';
import {showToast} from '../../ui/Toaster';
import {deleteLocalData} from './deleteLocalData';

async function forgetAnswers(): Promise<void> {
  await clearCache();
  queryClient.resetQueries();
  showToast('Cache cleared');
}

export function DataRows(): ReactElement {
  const navigation = useNavigation();
  const [asking, setAsking] = useState<'cache' | 'everything'>();
  const close = (): void => setAsking(undefined);
  return (
    <View>
      <ListRow
        icon="database-outline"
        title="About data sources"
        onPress={() => navigation.navigate('Sources')}
      />
      <ListRow
        icon="broom"
        title="Clear cache"
        onPress={() => setAsking('cache')}
      />
      <ListRow
        icon="trash-can-outline"
        title="Delete all local data"
        onPress={() => setAsking('everything')}
      />
      {asking === 'cache' && (
        <ConfirmSheet
          title="Clear the cache?"
          consequence="Reports will not open offline until you have loaded them again. Your saved places and settings are kept."
          confirmLabel="Clear"
          onConfirm={forgetAnswers}
          onClose={close}
        />
      )}
      {asking === 'everything' && (
        <ConfirmSheet
          title="Delete all local data?"
          consequence={`Your saved places, watch areas, alerts, reports and settings will be removed from this device${billing.simulate ? ', along with any Pro plan' : ''}. This cannot be undone.`}
          confirmLabel="Delete everything"
          onConfirm={deleteLocalData}
          onClose={close}
        />
      )}
    </View>
  );
}
