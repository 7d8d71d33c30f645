import type {ReactElement} from 'react';
import {AppText} from '../../../ui/AppText';
import {Badge} from '../../../ui/Badge';
import {Sheet} from '../../../ui/Sheet';
import {PageLink} from '../../browser/PageLink';
import {Facts} from '../blocks/Facts';
import type {RowView} from '../model/blocks';

type Props = {row: RowView; onClose(): void};

export function RecordSheet({
  row: {title, badge, details, link},
  onClose,
}: Props): ReactElement {
  return (
    <Sheet title="Details" onClose={onClose}>
      <AppText variant="lead" selectable>
        {title}
      </AppText>
      {badge && <Badge {...badge} />}
      <Facts facts={details} />
      {link && <PageLink {...link} onOpen={onClose} />}
    </Sheet>
  );
}
