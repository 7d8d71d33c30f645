import type {SourceLine} from '../../report/model/sourceLines';
import type {DocumentSection} from '../document/documentSection';
import {blockGroups, notice} from './blocks';
import {anchor, markup, paragraph, type Content, type Markup} from './markup';
import {recordTable} from './records';

export const smallPrint = (heading: string, entries: Content[]): Content =>
  entries.length > 0 &&
  markup`<p class="fine print"><b>${heading}</b>${entries.map(entry => [' ', entry])}</p>`;

export const citation = ({name, url, recency}: SourceLine): Markup =>
  markup`${anchor(name, url)}, ${recency}.`;

export function sectionMarkup(section: DocumentSection): Markup {
  const {kind, title, figure, headline, outcome, records} = section;
  return markup`<section data-kind="${kind}" data-title="${title}">
<div class="lead opening" id="${kind}">
<div class="ends title"><h2>${title}</h2>${paragraph(section.scope, 'fine')}</div>
<div class="ends statement">
<p class="headline ${outcome === 'unchecked' && 'caution'}">${figure && markup`<span class="figure">${figure}</span> `}${headline}</p>
${paragraph(section.detail)}
</div>
${notice(section.gaps.join(' '), 'caution')}
</div>
<div class="pair">${blockGroups(section.blocks)}</div>
${smallPrint('Notes.', section.notes)}
${smallPrint('Sources.', section.sources.map(citation))}
${records && recordTable(records)}
</section>`;
}
