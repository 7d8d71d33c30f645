import type {
  CollisionRecord,
  MapRecord,
  ReportPart,
  SectionKind,
} from '@city/contract';
import {formatDay, formatInstant} from '../../../common/dates';
import type {RowView} from '../../report/model/blocks';
import {facts, sourceLink} from '../../report/model/phrases';
import type {Reader} from '../../report/model/presenter';
import {PRESENTERS} from '../../report/model/presenters';

function harm({killed, injured}: CollisionRecord): RowView['badge'] {
  if (killed) {
    return {text: `${killed} killed`, tone: 'danger'};
  }
  return injured ? {text: `${injured} injured`, tone: 'caution'} : undefined;
}

function collisionRow(crash: CollisionRecord): RowView {
  const {id, title, address, date, occurredAt} = crash;
  const day = date && formatDay(date);
  return {
    id,
    title,
    subtitle: address,
    meta: day,
    badge: harm(crash),
    tags: [],
    link: sourceLink(crash),
    details: facts({
      Happened: occurredAt ? formatInstant(occurredAt) : day,
      'People injured': crash.injured?.toString(),
      'People killed': crash.killed?.toString(),
      'Factor noted by police': crash.detail,
    }),
  };
}

/** A record in the words that the report uses for it. */
export function recordRow(record: MapRecord, reader: Reader): RowView {
  switch (record.kind) {
    case 'collisions':
      return collisionRow(record);
    case 'permits':
    case 'closures':
      return PRESENTERS.permits.row(record, reader);
    default:
      return sectionRow(record.kind, record, reader);
  }
}

function sectionRow<K extends SectionKind>(
  kind: K,
  item: ReportPart<K>['items'][number],
  reader: Reader,
): RowView {
  return PRESENTERS[kind].row(item, reader);
}
