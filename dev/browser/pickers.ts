import type { DocumentPickerService } from '../../src/services/documentPicker';
import type { LocalFile } from '../../src/services/files';
import type { PhotoResult, PhotoService } from '../../src/services/photos';
import { writeFile } from './files';

const MAX_PHOTO_SIZE_PX = 2048;
const acceptedTypes = { csv: '.csv,.tsv,.txt', xlsx: '.xlsx', pdf: '.pdf', image: 'image/*' };

/** Resolves with no file when the dialog is cancelled. */
function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: maxCount > 1 });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files!].slice(0, maxCount)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function storePhoto(original: File): Promise<LocalFile> {
  const image = await createImageBitmap(original);
  const scale = Math.min(1, MAX_PHOTO_SIZE_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);

  const path = `photos/${crypto.randomUUID()}.jpg`;
  const file: LocalFile = { area: 'durable', path, mimeType: 'image/jpeg' };
  await writeFile(file, await canvas.convertToBlob({ type: file.mimeType, quality: 0.8 }));
  return file;
}

async function pickPhotos(maxCount: number): Promise<PhotoResult> {
  const originals = await chooseFiles(acceptedTypes.image, maxCount);
  if (originals.length === 0) {
    return { status: 'cancelled' };
  }
  return { status: 'picked', files: await Promise.all(originals.map(storePhoto)) };
}

export const photoService: PhotoService = { takePhoto: () => pickPhotos(1), pickPhotos };

export const documentPickerService: DocumentPickerService = {
  async pickDocument(types) {
    const [original] = await chooseFiles(types.map((type) => acceptedTypes[type]).join(), 1);
    if (!original) {
      return { status: 'cancelled' };
    }
    const path = `documents/${crypto.randomUUID()}/${original.name}`;
    const file: LocalFile = { area: 'cache', path, mimeType: original.type };
    await writeFile(file, original);
    return { status: 'picked', file, name: original.name, sizeBytes: original.size };
  },
};
