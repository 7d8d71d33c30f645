import {push} from '../../notifications/localPush';
import {queryClient} from '../../services/api/queryClient';
import {notifier} from '../../services/push/notifier';

/** As a query, it is read again when the user comes back from the system's settings. */
export const permissionQuery = {
  queryKey: ['notificationPermission'],
  queryFn: notifier.isPermitted,
};

export async function askForNotifications(): Promise<void> {
  const permitted = await push.requestPermission().catch(() => false);
  queryClient.setQueryData(permissionQuery.queryKey, permitted);
}
