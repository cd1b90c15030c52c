import { createTemporaryFilePath, type TemporaryFilePlatform } from '@retail/core/platform';
import type { FilePicker, PickedFile } from '../../src/platform/filePicker';
import { getPreviewDirectory } from './externalDirectories';

function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple: maxCount > 1 });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? []).slice(0, maxCount)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function convertToJpeg(file: File, maxSidePixels: number): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, maxSidePixels / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Canvas has no 2D context: fileName=${file.name}`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

/** The browser's file dialog stands in for the document picker, the gallery and the camera. */
export function createPreviewFilePicker(platform: TemporaryFilePlatform): FilePicker {
  async function storeBlob(blob: Blob, name: string): Promise<PickedFile> {
    const path = await createTemporaryFilePath(platform, name);
    await platform.files.writeFile(path, new Uint8Array(await blob.arrayBuffer()));
    return { path, name, sizeBytes: blob.size };
  }

  const pickImages: FilePicker['pickImages'] = async ({ maxCount, maxSidePixels }) => {
    const files = await chooseFiles('image/*', maxCount);
    return Promise.all(files.map(async (file) => storeBlob(await convertToJpeg(file, maxSidePixels), 'image.jpg')));
  };

  return {
    async pickDocument(type) {
      const [file] = await chooseFiles(type === 'pdf' ? 'application/pdf' : '', 1);
      return file ? storeBlob(file, file.name) : null;
    },
    pickDirectory: async () => getPreviewDirectory(platform.files),
    pickImages,
    takePhoto: async (options) => (await pickImages({ ...options, maxCount: 1 }))[0] ?? null,
  };
}
