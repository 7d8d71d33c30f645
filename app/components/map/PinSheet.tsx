import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {counted} from '../../common/numbers';
import {Button} from '../../ui/Button';
import {Sheet} from '../../ui/Sheet';
import {EntryRow} from './EntryRow';
import {LAYER_NAMES} from './model/layerNames';
import type {Entry} from './model/pins';
import {OpenReport} from './OpenReport';
import {PinCard} from './PinCard';

const ROWS_AT_ONCE = 30;

type Props = {entries: Entry[]; onClose(): void};

/** A record's card or, for a stack, first the list to choose it from. */
export function PinSheet({entries, onClose}: Props): ReactElement {
  const isStack = entries.length > 1;
  const [chosen, setChosen] = useState(isStack ? undefined : entries[0]);
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  const all = `${counted(entries.length, 'record')} here`;
  return chosen ? (
    <Sheet
      title={LAYER_NAMES[chosen.layer].title}
      onClose={onClose}
      footer={<OpenReport record={chosen.record} onOpen={onClose} />}>
      <PinCard record={chosen.record} />
      {isStack && (
        <Button
          look="secondary"
          icon="arrow-left"
          label={`All ${all}`}
          onPress={() => setChosen(undefined)}
        />
      )}
    </Sheet>
  ) : (
    <Sheet title={all} onClose={onClose}>
      <View>
        {entries.slice(0, shown).map(entry => (
          <EntryRow
            key={entry.record.id}
            entry={entry}
            onPress={() => setChosen(entry)}
          />
        ))}
      </View>
      {shown < entries.length && (
        <Button
          look="secondary"
          label="Show more"
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      )}
    </Sheet>
  );
}
