import {compact, dotted} from '../../../common/lists';
import type {DocumentSection} from '../document/documentSection';
import {ABOUT, type ReportDocument} from '../document/reportDocument';
import {notice} from './blocks';
import {markup, paragraph, type Content, type Markup} from './markup';
import {citation, smallPrint} from './section';

/** The period, radius and detail, as far as the section's line has not given them. */
function context({line, statement, detail, scope}: DocumentSection): Content {
  const unsaid = scope
    .split(' · ')
    .filter(piece => !line.toLowerCase().includes(piece.toLowerCase()));
  return (
    compact([line === statement && detail, dotted(...unsaid)]).join(' ') ||
    detail
  );
}

function finding(section: DocumentSection): Markup {
  const {kind, title, outcome, statement, line, caveat} = section;
  const lead = markup`<b class="${outcome === 'unchecked' && 'caution'}">${statement}</b>`;
  const flag = caveat && markup`<b class="caution">${caveat}.</b> `;
  return markup`<div class="finding"><b>${title}</b>
<div>${[
    paragraph([lead, line.slice(statement.length)], 'line'),
    paragraph([flag, context(section)], 'quiet'),
  ]}</div>
<a href="#${kind}"></a></div>`;
}

/** It stands alone: someone who reads no further has every chosen headline and what is missing from it. */
export function firstPage(report: ReportDocument): Markup {
  const {facts, note, sources} = report.building;
  const tiles = facts.map(
    ({label, value}) =>
      markup`<div><b>${value}</b>${paragraph(label, 'quiet')}</div>`,
  );
  return markup`<section class="alone" data-title="At a glance">
<div class="masthead">
<h3>Address report</h3>
<h1>${report.street}</h1>
${paragraph(report.whereabouts, 'line')}
${paragraph(report.label, 'line')}
${paragraph(report.dates, 'quiet')}
<div class="tiles">${tiles}</div>
${paragraph(note, 'quiet')}
${report.warnings.map(warning => notice(warning, 'danger'))}
</div>
<div class="lead opening"><h2 class="title">At a glance</h2></div>
${report.sections.map(finding)}
${smallPrint('About this report.', [ABOUT])}
${smallPrint('Building facts.', sources.map(citation))}
</section>`;
}
