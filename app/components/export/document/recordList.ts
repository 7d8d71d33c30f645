import type {ReportPart, SectionKind} from '@city/contract';
import {compact, dotted} from '../../../common/lists';
import {counted, formatNumber} from '../../../common/numbers';
import type {RowView} from '../../report/model/blocks';
import type {Reader} from '../../report/model/presenter';
import {presentList} from '../../report/model/presentSection';
import {whatIsMissing} from '../../report/model/sourceLines';

export type RecordList = {heading: string; rows: RowView[]};

/** On paper a row and its details are seen together, so what the row says is not said twice. */
function withoutRepeats(row: RowView): RowView {
  const shown = new Set([
    row.title,
    row.subtitle,
    row.badge?.text,
    ...dotted(row.subtitle, row.meta).split(' · '),
  ]);
  return {
    ...row,
    details: row.details.filter(
      ({value, note}) => note || !shown.delete(value),
    ),
  };
}

/** Only a whole list is called every record. `failure` is why the rest of a cut one did not come. */
export function recordList(
  kind: SectionKind,
  part: ReportPart<SectionKind>,
  reader: Reader,
  failure?: string,
): RecordList {
  const {rows, cut} = presentList(kind, part, reader);
  const missing = whatIsMissing(part);
  const shortfall = compact([
    cut && 'The rest could not be loaded.',
    missing && `Missing: ${missing}.`,
    failure,
  ]).join(' ');
  return {
    heading: shortfall
      ? `${cut ?? counted(rows.length, 'record')}. ${shortfall}`
      : `Every record (${formatNumber(rows.length)})`,
    rows: rows.map(withoutRepeats),
  };
}
