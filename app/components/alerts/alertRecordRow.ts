import {formatDay, formatPeriod} from '../../common/dates';
import {dotted} from '../../common/lists';
import {formatDistance, type Units} from '../../common/numbers';
import type {AlertRecord} from '../../services/storage/models/AlertModel';
import type {RowView} from '../report/model/blocks';
import {facts, sourceLink} from '../report/model/phrases';

export function alertRecordRow(record: AlertRecord, units: Units): RowView {
  const {id, title, detail, address, date, period, distanceM, source} = record;
  const when = period ? formatPeriod(period) : date && formatDay(date);
  return {
    id,
    title,
    subtitle: dotted(address, detail),
    meta: dotted(when, source),
    details: facts({
      Details: detail,
      Where: address,
      Distance: distanceM
        ? `${formatDistance(distanceM, units)} away`
        : undefined,
      When: when,
      Status: record.status === 'closed' && 'Already closed',
      Source: source,
    }),
    tags: [],
    link: sourceLink(record),
  };
}
