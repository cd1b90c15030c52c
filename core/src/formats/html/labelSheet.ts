import type { Language } from '@retail/common/api';
import { getTranslator } from '../i18n';
import { DOTS_PER_MM, getLabelDots, layOutLabel, type LabelMedia, type LabelOrder, type Rasterizer } from '../printing';
import { markup, type Markup } from './markup';
import type { HtmlPage } from './page';

/** Lays out labels at their physical size on A4. Each order's PNG is embedded once and referenced `count` times. */
export function buildLabelSheet(
  { orders, language }: { orders: readonly LabelOrder[]; language: Language },
  media: LabelMedia,
  rasterizer: Rasterizer,
): HtmlPage {
  const { width, height } = getLabelDots(media);
  const definitions = orders.map(({ label }, index) => {
    const uri = rasterizer.drawPngUri(layOutLabel(label, media, rasterizer));
    return markup`<image id="label-${index}" width="${width}" height="${height}" href="${uri}"/>`;
  });
  const labels = orders.map(({ count }, index) =>
    Array<Markup>(count).fill(
      markup`<svg class="label" width="${width / DOTS_PER_MM}mm" height="${height / DOTS_PER_MM}mm"
        viewBox="0 0 ${width} ${height}"><use href="#label-${index}"/></svg>`,
    ),
  );
  return {
    title: getTranslator(language, 'printText')('titles.itemLabels'),
    language,
    body: markup`<svg width="0" height="0"><defs>${definitions}</defs></svg>${labels}`,
  };
}
