import {push} from '../../notifications/localPush';
import {stateReplaced, store} from '../../redux/store';
import {abandoningRequests} from '../../services/api/abandonRequests';
import {queryClient} from '../../services/api/queryClient';
import {files} from '../../services/files/files';
import {notifier} from '../../services/push/notifier';
import {eraseDatabase} from '../../services/storage/eraseDatabase';
import {erasePreferences} from '../../services/storage/preferences';

/** Leaves the app as it was installed. Whatever keeps data on the device needs a line here. */
export const deleteLocalData = (): Promise<void> =>
  abandoningRequests(async () => {
    await files.deleteExports();
    await eraseDatabase();
    await Promise.all([push.unregisterDevice(), notifier.withdraw()]);
    await erasePreferences();
    // Last, because this leaves Settings, where a failure is shown.
    store.dispatch(stateReplaced({}));
    queryClient.clear();
  });
