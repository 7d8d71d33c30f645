import {dotted} from '../../../common/lists';
import {SAMPLE_MARK} from '../../../common/wording';
import type {SourceLine} from '../../report/model/sourceLines';
import type {DocumentSection} from '../document/documentSection';
import {factLine} from '../document/factLine';
import {ABOUT, APP_NAME, type ReportDocument} from '../document/reportDocument';
import {blockText, rowText} from './blocks';
import {lines, linkLine, oneLine, paragraphs, wrapped} from './lines';

const heading = (title: string): string =>
  `\n${title.toUpperCase()}\n${'='.repeat(title.length)}`;

const finding = ({title, line, caveat}: DocumentSection): string =>
  dotted(`${title}: ${line}`, caveat);

const list = (title: string, entries: string[]): string | false =>
  entries.length > 0 && lines(title, ...entries);

const citation = ({name, recency, url}: SourceLine): string =>
  lines(wrapped(`${name}, ${recency}`, '- '), linkLine(url));

const sectionText = (section: DocumentSection): string =>
  paragraphs([
    lines(
      heading(section.title),
      wrapped(section.statement),
      wrapped(section.detail),
      wrapped(section.scope),
      ...section.gaps.map(gap => wrapped(gap, '! ')),
    ),
    ...section.blocks.map(blockText),
    list(
      'Notes:',
      section.notes.map(note => wrapped(note, '- ')),
    ),
    list('Sources:', section.sources.map(citation)),
    wrapped(section.records?.heading),
    ...(section.records?.rows.map(rowText) ?? []),
  ]);

export function writeText(report: ReportDocument): string {
  const {sample, building, sections} = report;
  return `${paragraphs([
    sample && SAMPLE_MARK,
    lines(
      wrapped(`ADDRESS REPORT: ${report.street}`),
      wrapped(report.whereabouts),
      wrapped(report.label),
      wrapped(report.dates),
    ),
    lines(
      wrapped(dotted(...building.facts.map(factLine))),
      wrapped(building.note),
    ),
    ...report.warnings.map(warning => wrapped(warning, '! ')),
    lines(
      heading('At a glance'),
      ...sections.map(section => wrapped(finding(section), '- ')),
    ),
    ...sections.map(sectionText),
    lines(
      heading('About this report'),
      wrapped(`${ABOUT} Made with ${APP_NAME}.`),
    ),
    list('Building facts:', building.sources.map(citation)),
    sample && SAMPLE_MARK,
  ])}\n`;
}

/** The headlines, for a message. It is not wrapped, since a message's bubble does that. */
export const writeSummary = (report: ReportDocument): string =>
  paragraphs([
    lines(report.sample && SAMPLE_MARK, oneLine(report.address)),
    ...report.warnings.map(oneLine),
    lines(...report.sections.map(section => `• ${oneLine(finding(section))}`)),
    lines(`From public records, by ${APP_NAME}`, report.dates),
  ]);
