import {formatNumber} from '../../../common/numbers';
import type {
  Block,
  Quantity,
  RowView,
  SeriesPoint,
} from '../../report/model/blocks';
import {valuesInWords} from '../../report/model/chartText';
import {factLine} from '../document/factLine';
import {lines, linkLine, wrapped} from './lines';

const POINTS_A_LINE = 3;

export const rowText = ({
  title,
  badge,
  subtitle,
  meta,
  details,
  link,
}: RowView): string =>
  lines(
    wrapped(badge ? `${title} [${badge.text}]` : title, '- '),
    wrapped(subtitle, '  '),
    wrapped(meta, '  '),
    ...details.map(fact => wrapped(factLine(fact), '  ')),
    linkLine(link?.url),
  );

const quantities = (all: Quantity[]): string =>
  lines(
    ...all.map(({label, value}) =>
      wrapped(`${label}: ${formatNumber(value)}`, '- '),
    ),
  );

const series = (points: SeriesPoint[]): string =>
  lines(
    ...points.map(
      (_, index) =>
        index % POINTS_A_LINE === 0 &&
        wrapped(
          valuesInWords(points.slice(index, index + POINTS_A_LINE)),
          '- ',
        ),
    ),
  );

function content(block: Block): string {
  switch (block.type) {
    case 'text':
    case 'notice':
    case 'week':
      return wrapped(block.text);
    case 'link':
      return lines(wrapped(block.link.label), linkLine(block.link.url));
    case 'facts':
      return lines(...block.facts.map(fact => wrapped(factLine(fact), '- ')));
    case 'rows':
      return lines(...block.rows.map(row => rowText({...row, details: []})));
    case 'bars':
      return quantities(block.bars);
    case 'shares':
      return quantities(block.shares);
    case 'columns':
      return quantities(block.columns);
    case 'sparkline':
      return lines(wrapped(block.text), series(block.points));
  }
}

export const blockText = (block: Block): string =>
  lines(wrapped(block.heading && `${block.heading}:`), content(block));
