export const PAGE_STYLES = `
@page {
  size: A4;
  margin: 12mm 12mm 15mm;
  @bottom-center { content: counter(page) " / " counter(pages); direction: ltr; font: 8pt Plex; color: #56655f; }
}
* { box-sizing: border-box; margin: 0; }
body { font: 9.5pt/1.55 Plex, sans-serif; color: #14201d; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
h1, h2, h3, th, b { font-weight: 600; }
header { display: flex; gap: 5mm; padding-bottom: 4mm; border-bottom: 1.5pt solid #0b6b57; align-items: flex-start; }
header img { max-width: 35mm; max-height: 22mm; }
header h2 { font-size: 15pt; }
header h1 { font-size: 17pt; color: #0b6b57; }
.business { flex: 1; }
.title { max-width: 45%; text-align: end; }
.title b { font-size: 11pt; }
.secondary { color: #56655f; font-size: 8.5pt; font-weight: 400; white-space: pre-line; }
.mark { margin-top: 4mm; padding: 1mm; border: 1.5pt solid; color: #b3261e; font-size: 14pt; text-align: center; }
.fields { display: flex; flex-wrap: wrap; gap: 2mm 9mm; margin: 4mm 0 2mm; }
table { width: 100%; border-collapse: collapse; }
tr, .summary section, .codes, .signature, footer { break-inside: avoid; }
th, td { padding: 1.3mm 2mm; text-align: start; vertical-align: top; }
.rows td { border-bottom: 0.5pt solid #dfe6e3; }
.rows .columns th { background: #dcf1ea; color: #0b6b57; overflow-wrap: normal; white-space: normal; }
.rows .caption th { padding-inline: 0; }
.rows.dense { font-size: 8pt; }
.rows.dense .columns th, .rows.dense td { padding-inline: 1.2mm; }
.number { text-align: end; white-space: nowrap; }
.code { white-space: nowrap; }
.text { min-width: 20mm; }
.dense .text { min-width: 12mm; }
.index { width: 1%; white-space: nowrap; color: #56655f; }
.heading { break-after: avoid; color: #0b6b57; }
.heading, .subtotal, .bold, .total { font-weight: 600; }
.subtotal td { background: #f5f7f6; }
.total td { background: #dcf1ea; }
.closing { display: flex; gap: 10mm; margin-top: 4mm; align-items: flex-start; }
.remarks { flex: 1; }
.note { white-space: pre-line; margin-bottom: 3mm; }
.codes svg { display: block; margin-bottom: 2mm; }
.summary { width: 88mm; }
.summary .total { font-size: 12pt; }
.summary h3 { padding: 1mm 2mm; font-size: 11pt; color: #0b6b57; }
.summary section + section { margin-top: 2mm; padding-top: 1mm; border-top: 0.5pt solid #dfe6e3; }
.closing.stacked { flex-direction: column-reverse; align-items: stretch; gap: 4mm; }
.closing.stacked .summary { width: auto; }
.signature { width: 60mm; margin-top: 22mm; margin-inline-start: auto; border-top: 0.5pt solid; text-align: center; }
footer { margin-top: 8mm; text-align: center; }
.label { display: inline-block; margin: 0.5mm; outline: 0.25pt solid #bbb; vertical-align: top; }
`;
