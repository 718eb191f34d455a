import { CachesDirectoryPath, DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

import type { FileLocation } from '../files';

export function getAbsolutePath({ area, path }: FileLocation): string {
  return `${area === 'cache' ? CachesDirectoryPath : DocumentDirectoryPath}/files/${path}`;
}

export function getFileUri(location: FileLocation): string {
  return `file://${getAbsolutePath(location).split('/').map(encodeURIComponent).join('/')}`;
}

/** react-native-fs strips the scheme of a URI but does not decode it. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export async function createParentDirectory(location: FileLocation): Promise<void> {
  const path = getAbsolutePath(location);
  await mkdir(path.slice(0, path.lastIndexOf('/')));
}
