import {formatNumber} from '../../../common/numbers';
import type {Block, Quantity, RowView} from '../../report/model/blocks';
import {valuesInWords} from '../../report/model/chartText';
import {factLine} from '../document/factLine';
import {lines, linkLine, wrapped} from './lines';

const rowText = ({title, badge, subtitle, meta}: RowView): string =>
  lines(
    wrapped(badge ? `${title} [${badge.text}]` : title, '- '),
    wrapped(subtitle, '  '),
    wrapped(meta, '  '),
  );

export const recordText = (row: RowView): string =>
  lines(
    rowText(row),
    ...row.details.map(fact => wrapped(factLine(fact), '  ')),
    linkLine(row.link?.url),
  );

const quantities = (all: Quantity[]): string =>
  lines(
    ...all.map(({label, value}) =>
      wrapped(`${label}: ${formatNumber(value)}`, '- '),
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
      return lines(...block.rows.map(rowText));
    case 'bars':
      return quantities(block.bars);
    case 'shares':
      return quantities(block.shares);
    case 'columns':
      return quantities(block.columns);
    case 'sparkline':
      return lines(wrapped(block.text), wrapped(valuesInWords(block.points)));
  }
}

export const blockText = (block: Block): string =>
  lines(wrapped(block.heading && `${block.heading}:`), content(block));
