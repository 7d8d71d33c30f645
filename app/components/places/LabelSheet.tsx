import type {Address} from '@city/contract';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {isProNow} from '../../redux/pro';
import {
  labelSchema,
  PlaceLimitError,
  savePlace,
} from '../../services/storage/places';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {FormError} from '../../ui/FormError';
import {Sheet} from '../../ui/Sheet';
import {TextField} from '../../ui/TextField';

type Props = {
  title: string;
  address: Address;
  initialLabel: string;
  onClose(): void;
};

const explain = (error: Error): string =>
  error instanceof PlaceLimitError
    ? error.message
    : 'The place could not be saved. Check that your device has free space.';

export function LabelSheet({
  title,
  address,
  initialLabel,
  onClose,
}: Props): ReactElement {
  const [label, setLabel] = useState(initialLabel);
  const save = useMutation({
    mutationFn: () => savePlace(address, label, isProNow()),
    onSuccess: () => onClose(),
  });
  const invalid = labelSchema.safeParse(label).error?.issues[0]?.message;
  const problem = invalid ?? (save.error && explain(save.error));
  return (
    <Sheet title={title} onClose={onClose} typedIn={label !== initialLabel}>
      <AppText>{address.label}</AppText>
      <AppText variant="label">Name</AppText>
      <TextField
        label="Name"
        value={label}
        onChangeText={setLabel}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => !invalid && save.mutate()}
      />
      <FormError text={problem} />
      <Button
        label="Save"
        disabled={Boolean(invalid)}
        busy={save.isPending}
        onPress={save.mutate}
      />
    </Sheet>
  );
}
