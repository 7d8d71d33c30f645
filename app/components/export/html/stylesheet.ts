import type {EmbeddedFonts} from '../../../services/files/types';
import {colors, tones} from '../../../styles/tokens';
import {markup, type Markup} from './markup';
import {PAGE} from './page';

const fontFace = (base64: string, weight: number): Markup =>
  markup`@font-face {font-family: PublicSans; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64})}`;

const TONES = Object.entries(tones).map(
  ([name, {text, tint, fill}]) => markup`
body .${name} {color: ${text}}
.notice.${name}, .badge.${name} {background: ${tint}; border-color: ${fill}}`,
);

// What `PAGINATE` measures is spaced with padding, since a margin is no part of a height.
const RULES = markup`
@page {size: letter; margin: 0}
* {box-sizing: border-box; margin: 0}
html {-webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact}
body {width: ${PAGE.width}px; font: 10px/13px PublicSans, sans-serif; font-variant-ligatures: none; color: ${colors.body}; word-break: break-word}
h1, h2, b, .headline, .line {color: ${colors.title}}
h1 {font-size: 32px; line-height: 40px}
h2 {font-size: 14px; line-height: 18px; flex: none}
h3, th {font-size: 9px; color: ${colors.secondary}; text-transform: uppercase; text-align: left; padding-bottom: 2px}
a {color: ${colors.link}}
b a {color: inherit; text-decoration: none}
svg {display: block; flex: none}
svg + p {padding-top: 2px}
.fine {font-size: 9px; line-height: 12px}
.fine, .quiet {color: ${colors.secondary}}
.ends, .pair, .bar, .band, .tiles, .finding {display: flex}
.ends {justify-content: space-between; align-items: baseline; column-gap: 12px}

#flow, .page {padding: 0 ${PAGE.margin}px}
.page + .page {page-break-before: always}
header {height: 42px; padding-top: 26px; white-space: nowrap}
header p {overflow: hidden; text-overflow: ellipsis}
main {min-height: ${PAGE.textHeight}px}
footer {padding-top: 10px}
.sample {flex: none; padding: 1px 8px; border: 1px solid; border-radius: 8px}
.continued {padding: 12px 0 4px; color: ${colors.accentText}}

.masthead {padding: 20px 0 4px}
.masthead h3 {font-size: 11px; color: ${colors.accentText}}
.masthead > p {margin-top: 3px}
.masthead .notice {margin-top: 10px; padding: 8px 12px; font-size: 12px; line-height: 17px; font-weight: 700}
.line {font-size: 12px; line-height: 17px}
.tiles {gap: 8px; padding-top: 12px}
.tiles div {flex: 1; padding: 8px 12px; border: 1px solid ${colors.rule}; border-radius: 8px; background: ${colors.ground}}
.tiles b {font-size: 16px; line-height: 22px}
.finding {align-items: baseline; gap: 12px; padding: 9px 0; border-bottom: 1px solid ${colors.rule}}
.finding > b {width: 144px; font-size: 11px; color: ${colors.accentText}}
.finding > div {flex: 1}
.finding > a {width: 36px; text-align: right; text-decoration: none; color: ${colors.secondary}}
.finding + .print {padding-top: 16px}

.opening {padding-top: 14px}
.opening .notice {margin-top: 4px}
.title {padding-bottom: 2px; border-bottom: 2px solid ${colors.accent}}
.statement {padding-top: 4px; justify-content: flex-start; flex-wrap: wrap}
.headline {font-size: 12px; line-height: 20px; font-weight: 700}
.figure {font-size: 18px}
.pair {justify-content: space-between; align-items: flex-start; flex-wrap: wrap}
.pair > div {width: ${PAGE.columnWidth}px}
.block {padding-top: 8px}
.block + .block {padding-top: 4px}
.print {padding-top: 5px}
.print a {text-decoration: none}
.notice {padding: 3px 8px; border-left: 3px solid}
.row {padding: 2px 0; border-top: 1px solid ${colors.rule}}
.row span.fine {display: inline-block}
.row p > :first-child {margin-right: 4px}
.fact b {flex: none; max-width: 220px; text-align: right}
.badge {display: inline-block; flex: none; max-width: 92px; padding: 0 4px; border: 1px solid; border-radius: 4px; font-size: 8px; line-height: 11px; font-weight: 700}

.bar {align-items: center; gap: 8px; padding-top: 1px}
.bar span {flex: 1}
.band {gap: 4px; text-align: center}
.band div {flex: 1}
.plot {align-items: flex-end; border-bottom: 1px solid ${colors.outline}}
.week {padding-bottom: 3px; color: ${colors.secondary}}
.week div {border: 1px solid ${colors.rule}; border-radius: 4px}
.week .marked {border-color: ${colors.title}; background: ${colors.accent}; color: ${colors.title}; font-weight: 700}

.list {padding: 12px 0 4px; font-size: 11px; color: ${colors.title}; text-transform: none}
table {width: ${PAGE.textWidth}px; table-layout: fixed; border-spacing: 0}
th, td {padding: 3px 8px 3px 0; vertical-align: baseline; border-bottom: 1px solid ${colors.rule}}
th {border-bottom-color: ${colors.title}}
th:first-child {width: 232px}
tr > :last-child {width: 104px; padding-right: 0; text-align: right}
${TONES}`;

export const stylesheet = ({regular, bold}: EmbeddedFonts): Markup =>
  markup`<style>${[fontFace(regular, 400), fontFace(bold, 700), RULES]}</style>`;
