import { getFileName } from '@retail/core/platform';
import { createHttpClient } from '../platform/createHttpClient';
import { toFileUri } from './fileUri';

/** React Native reads a form part that has a `uri` natively, so the file never passes through JavaScript. */
export const nativeHttpClient = createHttpClient(async (form, { fieldName, path, mimeType }) =>
  form.append(fieldName, { uri: toFileUri(path), name: getFileName(path), type: mimeType }),
);
