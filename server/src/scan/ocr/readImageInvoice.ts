import type { ScanResponse } from '@retail/common/api';
import sharp from 'sharp';
import type { ImageSource } from '../../dependencies';
import { addLineCrops } from '../cropLines';
import { readTextLayer } from '../textLayer/readTextLayer';
import { decodeImage, isBlankImage, type GrayImage } from './grayImage';
import { BLANK_PAGE, recognizePage, type RecognizedPage } from './recognizePage';
import { applyTaxQr, findTaxQr, type TaxQr } from './taxQr';

// No image is processed twice in the same way, so libvips's cache would only hold memory.
sharp.cache(false);

export function readPhotos({ pages, shopCurrency }: ImageSource): Promise<ScanResponse> {
  return readImageInvoice(
    pages.map((file) => () => decodeImage(file)),
    shopCurrency,
  );
}

/** Loads one page at a time, which bounds memory. */
export async function readImageInvoice(
  imageLoaders: (() => Promise<GrayImage>)[],
  shopCurrency?: string,
): Promise<ScanResponse> {
  const pages: RecognizedPage[] = [];
  let taxQr: TaxQr | null = null;
  for (const loadImage of imageLoaders) {
    const image = await loadImage();
    const isBlank = isBlankImage(image);
    taxQr ??= isBlank ? null : await findTaxQr(image);
    pages.push(isBlank ? BLANK_PAGE : await recognizePage(image));
  }
  const contents = pages.map(({ content }) => content);
  const scan = await addLineCrops(readTextLayer(contents, shopCurrency), (pageIndex) => pages[pageIndex]);
  return taxQr ? applyTaxQr(scan, taxQr) : scan;
}
