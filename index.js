import notifee from '@notifee/react-native';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {checkAlerts} from './app/notifications/checkAlerts';
import {runHeadless} from './app/services/push/backgroundTask';
import {handleNotificationEvent} from './app/services/push/notifier';

AppRegistry.registerComponent(name, () => App);

// The system can start the app for either of these without showing a screen.
runHeadless(checkAlerts);
notifee.onBackgroundEvent(handleNotificationEvent);
