import type {Tone} from '../../../styles/tokens';
import type {Block, Fact} from '../../report/model/blocks';
import {
  barsChart,
  columnsChart,
  sharesChart,
  sparklineChart,
  weekChart,
} from './charts';
import {anchor, markup, paragraph, type Content, type Markup} from './markup';
import {previewRow} from './records';

export const notice = (text: string, tone: Tone): Content =>
  paragraph(text, `notice ${tone}`);

const fact = ({label, value, note, tone}: Fact): Markup =>
  markup`<div class="row"><div class="ends fact"><span>${label}</span> <b class="${tone}">${value}</b></div>${paragraph(note, 'fine')}</div>`;

function content(block: Block): Content {
  switch (block.type) {
    case 'text':
      return paragraph(block.text);
    case 'notice':
      return notice(block.text, block.tone);
    case 'link':
      return paragraph(anchor(block.link.label, block.link.url));
    case 'facts':
      return block.facts.map(fact);
    case 'rows':
      return block.rows.map(previewRow);
    case 'bars':
      return barsChart(block.bars);
    case 'shares':
      return sharesChart(block.shares);
    case 'columns':
      return columnsChart(block.columns);
    case 'sparkline':
      return [sparklineChart(block.points), paragraph(block.text)];
    case 'week':
      return [weekChart(block.days), paragraph(block.text)];
  }
}

export const blockMarkup = (block: Block): Markup =>
  markup`<div class="block">${block.heading && markup`<h3>${block.heading}</h3>`}${content(block)}</div>`;
