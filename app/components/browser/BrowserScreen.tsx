import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {WebView} from 'react-native-webview';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';

type Props = StaticScreenProps<{url: string; title: string}>;

export function BrowserScreen({route}: Props): ReactElement {
  const {url, title} = route.params;
  const [failed, setFailed] = useState(false);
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
          source={{uri: url}}
          incognito
          startInLoadingState
          onError={() => setFailed(true)}
        />
      )}
    </Screen>
  );
}
