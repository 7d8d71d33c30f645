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
  markup`<div class="ends row fact"><p><span>${label}</span> ${note && markup`<span class="fine">${note}</span>`}</p> <b class="${tone}">${value}</b></div>`;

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

const blockMarkup = (block: Block): Markup =>
  markup`<div class="block">${block.heading && markup`<h3>${block.heading}</h3>`}${content(block)}</div>`;

/** A heading and the blocks under it stay in one column, so that no chart is read under another's heading. */
export function blockGroups(blocks: Block[]): Markup[] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const open = groups[groups.length - 1];
    if (open?.[0]?.heading && !block.heading) {
      open.push(block);
    } else {
      groups.push([block]);
    }
  }
  return groups.map(group => markup`<div>${group.map(blockMarkup)}</div>`);
}
