import {useState, type ReactElement} from 'react';
import {useAppSelector} from '../../redux/store';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {ActivePlace} from './ActivePlace';
import {PlaceSheet} from './PlaceSheet';
import {Representatives} from './Representatives';
import {Segments, type Segment} from './Segments';
import {TopicList} from './TopicList';

export function GovernmentScreen(): ReactElement {
  const address = useAppSelector(({activePlace}) => activePlace);
  const [segment, setSegment] = useState<Segment>('hearings');
  const [choosing, setChoosing] = useState(false);
  const choose = (): void => setChoosing(true);
  const listKey = `${segment} ${address?.label}`;
  return (
    <Screen tab title="Government">
      <ActivePlace address={address} onPress={choose} />
      <Segments current={segment} onChoose={setSegment} />
      {segment !== 'representatives' && (
        <TopicList key={listKey} topic={segment} address={address} />
      )}
      {segment === 'representatives' &&
        (address ? (
          <Representatives key={listKey} address={address} />
        ) : (
          <EmptyState
            icon="account-group-outline"
            title="Who represents you?"
            advice="Choose an address to see its council member, community board and other offices.">
            <Button label="Choose an address" onPress={choose} />
          </EmptyState>
        ))}
      {choosing && <PlaceSheet onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
