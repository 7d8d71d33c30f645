import {useFocusEffect, type StaticScreenProps} from '@react-navigation/native';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {BackHandler} from 'react-native';
import {WebView} from 'react-native-webview';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';

type Props = StaticScreenProps<{url: string; title: string}>;

export function BrowserScreen({route}: Props): ReactElement {
  const {url, title} = route.params;
  const [failed, setFailed] = useState(false);
  const page = useRef<WebView>(null);
  const [followedLink, setFollowedLink] = useState(false);
  const canRetrace = followedLink && !failed;
  // Android's Back button retraces links before it leaves.
  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        if (canRetrace) {
          page.current?.goBack();
        }
        return canRetrace;
      });
      return () => listener.remove();
    }, [canRetrace]),
  );
  return (
    <Screen title={title}>
      {failed ? (
        <EmptyState
          icon="web-off"
          title="This page could not be opened"
          advice="Check your connection, then try again.">
          <Button label="Retry" onPress={() => setFailed(false)} />
        </EmptyState>
      ) : (
        // Incognito, so that no cookie or history outlives the visit.
        <WebView
          ref={page}
          source={{uri: url}}
          incognito
          startInLoadingState
          allowsBackForwardNavigationGestures={followedLink}
          onNavigationStateChange={({canGoBack}) => setFollowedLink(canGoBack)}
          onError={() => setFailed(true)}
        />
      )}
    </Screen>
  );
}
