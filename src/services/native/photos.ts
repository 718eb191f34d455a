import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';

import { type LocalFile, PHOTO_DIRECTORY } from '../files';
import type { PhotoResult, PhotoService } from '../photos';
import { convertUriToPath } from './filePaths';
import { storeFile } from './files';

const pickerOptions: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

async function storeAsset({ uri, type }: Asset): Promise<LocalFile> {
  if (!uri) {
    throw new Error('the image picker returned an asset without a uri');
  }
  // The picker encodes HEIC and WebP as JPEG, but on Android it reports their original type.
  const [extension, mimeType] = type === 'image/png' ? ['png', type] : ['jpg', 'image/jpeg'];
  const file: LocalFile = {
    area: 'durable',
    path: `${PHOTO_DIRECTORY}/${createUuid()}.${extension}`,
    mimeType,
  };
  await storeFile(convertUriToPath(uri), file);
  return file;
}

async function convertResponse(response: ImagePickerResponse): Promise<PhotoResult> {
  const { didCancel, errorCode, errorMessage, assets = [] } = response;
  switch (errorCode) {
    case 'permission':
      return { status: 'refused' };
    case 'camera_unavailable':
      return { status: 'unavailable' };
    case 'others':
      throw new Error(`the image picker failed: ${errorMessage}`);
  }
  if (didCancel) {
    return { status: 'cancelled' };
  }
  return { status: 'picked', files: await Promise.all(assets.map(storeAsset)) };
}

export const photoService: PhotoService = {
  takePhoto: async () => convertResponse(await launchCamera(pickerOptions)),
  pickPhotos: async (maxCount) =>
    convertResponse(await launchImageLibrary({ ...pickerOptions, selectionLimit: maxCount })),
};
