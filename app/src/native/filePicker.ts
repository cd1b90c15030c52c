import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { createTemporaryFilePath, type TemporaryFilePlatform } from '@retail/core/platform';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import type { FilePicker, ImageOptions, PickedFile } from '../platform/filePicker';
import { ignoreCancellation } from './documentPickerErrors';
import { pickExternalDirectory } from './externalDirectories';
import { fromFileUri } from './fileUri';

const JPEG_QUALITY = 0.8;
// The image picker reports JPEG as `image/jpg` on iOS.
const JPEG_TYPES = ['image/jpeg', 'image/jpg'];

function buildImageOptions({ maxSidePixels }: ImageOptions): OptionsCommon {
  // A quality below 1 makes the picker re-encode HEIC as JPEG. PNG and GIF keep their format.
  return { mediaType: 'photo', maxWidth: maxSidePixels, maxHeight: maxSidePixels, quality: JPEG_QUALITY };
}

/** Draws the image on white, since transparent pixels would turn black. */
async function convertToJpeg(path: string): Promise<string> {
  const image = await Images.loadFromFileAsync(path);
  const background = await Images.createBlankImageAsync(image.width, image.height, true, { r: 1, g: 1, b: 1, a: 1 });
  const opaqueImage = await background.renderIntoAsync(image, 0, 0, image.width, image.height);
  return opaqueImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY * 100);
}

export function createNativeFilePicker(platform: TemporaryFilePlatform): FilePicker {
  async function moveToTemporaryFile(sourcePath: string, name: string): Promise<PickedFile> {
    const path = await createTemporaryFilePath(platform, name);
    await platform.files.moveFile(sourcePath, path);
    return { path, name, sizeBytes: await platform.files.getSizeBytes(path) };
  }

  async function storeImages(response: ImagePickerResponse, maxCount: number): Promise<PickedFile[]> {
    const { assets = [], errorCode, errorMessage = '' } = response;
    if (errorCode) throw new Error(`Image picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}`);
    const images: PickedFile[] = [];
    // Galleries before Android 13 ignore the selection limit.
    for (const { uri, type = '' } of assets.slice(0, maxCount)) {
      if (!uri) throw new Error(`Picked image has no URI: type=${type}`);
      const jpegPath = JPEG_TYPES.includes(type) ? fromFileUri(uri) : await convertToJpeg(fromFileUri(uri));
      images.push(await moveToTemporaryFile(jpegPath, 'image.jpg'));
    }
    return images;
  }

  return {
    async pickDocument(type) {
      const documents = await pick({ type: type === 'pdf' ? types.pdf : types.allFiles }).catch(ignoreCancellation);
      if (!documents) return null;
      const [{ uri, name }] = documents;
      // Android returns a `content://` URI, which only its provider can read. `name` is not safe in a path.
      const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'document' }], destination: 'cachesDirectory' });
      if (copy.status === 'error') throw new Error(`Copying failed: uri=${uri}, copyError=${copy.copyError}`);
      return moveToTemporaryFile(fromFileUri(copy.localUri), name ?? 'document');
    },
    pickDirectory: pickExternalDirectory,
    async pickImages({ maxCount, ...options }) {
      const response = await launchImageLibrary({ ...buildImageOptions(options), selectionLimit: maxCount });
      return storeImages(response, maxCount);
    },
    async takePhoto(options) {
      const [photo] = await storeImages(await launchCamera(buildImageOptions(options)), 1);
      return photo ?? null;
    },
  };
}
