import type { Language } from '@retail/common/api';
import { getTranslator } from '../i18n';
import { getTextDirection, listLetterheadDetails, type Fonts, type PrintableDocument } from '../printing';
import { isolateUserText } from '../userText';
import { Markup, markup } from './markup';
import { PAGE_STYLES } from './pageStyles';

export interface HtmlPage {
  /** Also the name of the PDF file. */
  title: string;
  language: Language;
  body: Markup;
}

export type PageHeading = Pick<PrintableDocument, 'language' | 'letterhead' | 'title' | 'fields'> &
  Partial<Pick<PrintableDocument, 'number' | 'marks'>>;

// The PDF converter's web view can run scripts and read local files. This policy forbids both.
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

export function renderHeading({ language, letterhead, title, number, marks = [], fields }: PageHeading): Markup {
  const { logoUri, businessName } = letterhead;
  const t = getTranslator(language, 'printText');
  return markup`
    <header>
      ${logoUri && markup`<img alt="" src="${logoUri}">`}
      <div class="business">
        <h2>${isolateUserText(businessName)}</h2>
        <p class="secondary">${listLetterheadDetails(letterhead, language).join('\n')}</p>
      </div>
      <div class="title"><h1>${title}</h1><b>${number}</b></div>
    </header>
    ${marks.map((mark) => markup`<h3 class="mark">${t(`marks.${mark}`)}</h3>`)}
    <div class="fields">
      ${fields.map(({ label, value }) => markup`<div><p class="secondary">${label}</p><b>${value}</b></div>`)}
    </div>`;
}

function renderFontFace(base64: string, weight: number): string {
  return `@font-face { font-family: Plex; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
}

/** Renders a self-contained HTML file, with `fonts` embedded. */
export function renderPage({ title, language, body }: HtmlPage, fonts: Fonts): string {
  const styles = new Markup(renderFontFace(fonts.regular, 400) + renderFontFace(fonts.bold, 600) + PAGE_STYLES);
  return markup`<!doctype html>
    <html lang="${language}" dir="${getTextDirection(language)}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
        <title>${title}</title>
        <style>${styles}</style>
      </head>
      <body>${body}</body>
    </html>`.html;
}
