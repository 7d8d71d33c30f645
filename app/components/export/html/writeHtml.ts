import {SAMPLE_MARK} from '../../../common/wording';
import type {EmbeddedFonts} from '../../../services/files/types';
import {APP_NAME, type ReportDocument} from '../document/reportDocument';
import {firstPage} from './firstPage';
import {markup} from './markup';
import {PAGE} from './page';
import {PAGINATE} from './paginate';
import {sectionMarkup} from './section';
import {stylesheet} from './stylesheet';

/** The page that becomes the PDF. Its policy lets it load nothing from the network. */
export const writeHtml = (
  report: ReportDocument,
  fonts: EmbeddedFonts,
): string =>
  markup`<!doctype html>
<html lang="en"><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; font-src data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'">
<meta name="viewport" content="width=${PAGE.width}">
<title>${report.title}</title>
${stylesheet(fonts)}
</head><body>
<template id="page"><div class="page">
<header class="ends fine"><p><b>${APP_NAME}</b> · ${report.address}</p>${report.sample && markup`<b class="sample">${SAMPLE_MARK}</b>`}</header>
<main></main>
<footer class="ends fine"><p>${report.dates}</p><p class="folio"></p></footer>
</div></template>
<template id="continued"><h3 class="continued"></h3></template>
<div id="flow">${[firstPage(report), report.sections.map(sectionMarkup)]}</div>
${PAGINATE}
</body></html>`.toString();
