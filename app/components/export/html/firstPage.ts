import type {DocumentSection} from '../document/documentSection';
import {ABOUT, type ReportDocument} from '../document/reportDocument';
import {notice} from './blocks';
import {markup, paragraph, type Markup} from './markup';
import {citation, smallPrint} from './section';

function finding(section: DocumentSection): Markup {
  const {kind, title, outcome, line, detail, caveat} = section;
  return markup`<div class="finding"><b>${title}</b>
<div>${[
    paragraph(line, outcome === 'unchecked' ? 'line caution' : 'line'),
    paragraph(detail, 'quiet'),
    paragraph(caveat, 'caveat caution'),
  ]}</div>
<a href="#${kind}" data-page-of="${kind}"></a></div>`;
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
