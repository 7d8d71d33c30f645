import {isWebLink} from '../../../common/links';
import {dotted} from '../../../common/lists';
import type {RowView} from '../../report/model/blocks';
import type {RecordList} from '../document/recordList';
import {factLine} from '../document/factLine';
import {anchor, markup, paragraph, type Content, type Markup} from './markup';

const badgeOf = ({badge}: RowView): Content =>
  badge && markup`<span class="badge ${badge.tone}">${badge.text}</span>`;

/** In a section's summary, the title is the link to the official record. */
export const previewRow = (row: RowView): Markup =>
  markup`<div class="ends row"><p><b>${anchor(row.title, row.link?.url ?? '')}</b>
<span class="fine">${dotted(row.subtitle, row.meta)}</span></p>${badgeOf(row)}</div>`;

function tableRow(row: RowView): Markup {
  const {title, subtitle, meta, details, link} = row;
  const source = isWebLink(link?.url) && anchor(link.label, link.url);
  return markup`<tr><td><b>${title}</b>${paragraph(subtitle)}</td>
<td>${[
    paragraph(meta),
    paragraph(dotted(...details.map(factLine)), 'fine'),
  ]}</td>
<td>${[badgeOf(row), paragraph(source, 'fine')]}</td></tr>`;
}

export const recordTable = ({heading, rows}: RecordList): Markup =>
  markup`<h3 class="lead list">${heading}</h3>
<table><thead><tr><th>Record</th><th>Details</th><th>Status and source</th></tr></thead>
<tbody>${rows.map(tableRow)}</tbody></table>`;
