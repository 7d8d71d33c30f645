import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {dotted} from '../../common/lists';
import {sourcesQuery} from '../../services/api/sources';
import {layout} from '../../styles/layout';
import {space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Notice} from '../../ui/Notice';
import {Screen} from '../../ui/Screen';
import {Skeleton} from '../../ui/Skeleton';
import {PageLink} from '../browser/PageLink';

export function SourcesScreen(): ReactElement {
  const {data, error, isPending, refetch} = useQuery(sourcesQuery);
  const sources = [...(data?.value ?? [])].sort((a, b) =>
    a.name.localeCompare(b.name),
  );
  return (
    <Screen title="Data sources">
      <ScrollView contentContainerStyle={layout.page}>
        <AppText>
          Every figure comes from these public records. Each is published on its
          own schedule, and can be late or hold mistakes. This app is not run by
          the City of New York.
        </AppText>
        {isPending && (
          <Skeleton
            label="Loading the sources"
            lines={[
              [60, 20],
              [100, 40],
              [60, 20],
              [100, 40],
            ]}
          />
        )}
        {error && (
          <Notice
            tone="caution"
            text={error.message}
            action={{label: 'Retry', onPress: refetch}}
          />
        )}
        {sources.map(({id, name, publisher, use, cadence, url}) => (
          <View key={id} style={[layout.ruled, styles.source]}>
            <PageLink
              label={name}
              url={url}
              note={dotted(publisher, cadence)}
            />
            <AppText>{use}</AppText>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  source: {gap: space.xs, paddingTop: space.s},
});
