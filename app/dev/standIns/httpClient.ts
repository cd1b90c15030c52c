import { getFileName, type Files, type HttpClient } from '@retail/core/platform';
import { createHttpClient } from '../../src/platform/createHttpClient';

export function createPreviewHttpClient(files: Files): HttpClient {
  return createHttpClient(async (form, { fieldName, path, mimeType }) => {
    const bytes = new Uint8Array(await files.readFile(path));
    form.append(fieldName, new File([bytes], getFileName(path), { type: mimeType }));
  });
}
