import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {notifier} from '../../services/push/notifier';
import {Notice} from '../../ui/Notice';
import {permissionQuery} from './permission';

export function PermissionBanner(): ReactElement | null {
  const {openSettings} = notifier;
  return useQuery(permissionQuery).data === false ? (
    <Notice
      tone="caution"
      icon="bell-off-outline"
      text={`Notifications are off, so alerts appear only here.${openSettings ? '' : ' Allow them in your browser’s settings for this site.'}`}
      action={openSettings && {label: 'Open settings', onPress: openSettings}}
    />
  ) : null;
}
