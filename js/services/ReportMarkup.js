import escapeHtml from 'escape-html';

const SHEET = `
  @page { size: A4; margin: 36pt }
  body { margin: 0; font: 10.5pt/1.35 Helvetica, Arial, sans-serif; color: #001028; background: #fff }
  h1 { margin: 0 0 6pt; padding-bottom: 4pt; font-size: 18pt; border-bottom: 3pt solid #1db3b3 }
  h2 { margin: 14pt 0 2pt; font-size: 13pt; break-after: avoid; page-break-after: avoid }
  p { margin: 3pt 0 }
  .limits { font-size: 9pt; break-after: avoid; page-break-after: avoid }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  thead { display: table-header-group }
  tr { break-inside: avoid; page-break-inside: avoid }
  th, td { padding: 4pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid #888; overflow-wrap: anywhere }
  th { border-bottom-width: 1.5pt }
  th:nth-child(1) { width: 17% }
  th:nth-child(2) { width: 22% }
  figure { display: inline-block; width: 42mm; margin: 4pt 8pt 0 0; font-size: 9pt; vertical-align: top }
  svg { width: 40mm; height: 40mm }
  .apart { margin-top: 16pt; padding: 0 8pt 8pt; border: 1.5pt dashed #8a4b00 }
  .disclaimer { margin: 8pt 0; padding: 6pt; border: 1pt solid #001028; break-inside: avoid }
`;

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function inserted(value) {
  if (Array.isArray(value)) {
    return value.map(inserted).join('');
  }
  return value instanceof Markup ? value.text : escapeHtml(value);
}

/** A template tag that escapes every value, except markup that it made itself. */
const markup = (pieces, ...values) =>
  new Markup(pieces.reduce((text, piece, index) => text + inserted(values[index - 1]) + piece));

const fact = ([label, value]) => markup`<div><b>${label}:</b> <bdi>${value}</bdi></div>`;

const path = ({d, fill, stroke = 'none', strokeWidth = 0}) =>
  markup`<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;

const figure = ({caption, size, paths}) =>
  markup`<figure><svg viewBox="0 0 ${size} ${size}">${paths.map(path)}</svg><figcaption>${caption}</figcaption></figure>`;

const entry = ({when, band, rows, figures}) =>
  markup`<tr><td>${when}</td><td>${band}</td><td>${rows.map(fact)}${figures.map(figure)}</td></tr>`;

const section = ({title, limits, apart, columns, entries}) => markup`
  <section class="${apart ? 'apart' : ''}">
    <h2>${title}</h2><p class="limits">${limits}</p>
    <table>
      <thead><tr>${columns.map((column) => markup`<th>${column}</th>`)}</tr></thead>
      <tbody>${entries.map(entry)}</tbody>
    </table>
  </section>`;

export function reportHtml({title, facts, disclaimer, sections}) {
  return markup`<!doctype html>
<html lang="en">
  <head><meta charset="utf-8"><title>${title}</title><style>${new Markup(SHEET)}</style></head>
  <body>
    <h1>${title}</h1>${facts.map(fact)}<p class="disclaimer">${disclaimer}</p>${sections.map(section)}
  </body>
</html>`.text;
}
