import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {healthQuery} from '../../services/api/health';
import {AppText} from '../../ui/AppText';
import {ListRow} from '../../ui/ListRow';

type Props = {onChoose(text: string): void};

/** Only a server on sample data offers any. */
export function ExampleAddresses({onChoose}: Props): ReactElement | null {
  const examples = useQuery(healthQuery).data?.value.exampleAddresses ?? [];
  return examples.length === 0 ? null : (
    <View>
      <AppText variant="heading" role="heading">
        Addresses to try
      </AppText>
      {examples.map(text => (
        <ListRow
          key={text}
          icon="magnify"
          title={text}
          onPress={() => onChoose(text)}
        />
      ))}
    </View>
  );
}
