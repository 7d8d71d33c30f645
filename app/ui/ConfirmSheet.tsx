import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {TRY_AGAIN} from '../common/wording';
import {AppText} from './AppText';
import {Button} from './Button';
import {Notice} from './Notice';
import {Sheet} from './Sheet';

type Props = {
  title: string;
  consequence: string;
  confirmLabel: string;
  onConfirm(): Promise<unknown>;
  onClose(): void;
};

export function ConfirmSheet({
  title,
  consequence,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const confirm = useMutation({
    mutationFn: () => onConfirm(),
    onSuccess: () => onClose(),
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{consequence}</AppText>
      {confirm.isError && <Notice tone="danger" text={TRY_AGAIN} />}
      <Button
        look="danger"
        label={confirmLabel}
        busy={confirm.isPending}
        onPress={confirm.mutate}
      />
      <Button look="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
