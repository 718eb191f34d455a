// Replaces @dr.pogodin/react-native-fs, with the failures of its iOS implementation.
export const CachesDirectoryPath = '/cache';
export const DocumentDirectoryPath = '/documents';
export const contentsByPath = new Map<string, string>();
const directories = new Set<string>();

beforeEach(() => {
  contentsByPath.clear();
  directories.clear();
});

export const downloadFile = jest.fn();
export const readFileAssets = jest.fn(async (path: string) => `/* ${path} */`);
export const mkdir = async (path: string) => void directories.add(path);
export const exists = async (path: string) => contentsByPath.has(path) || directories.has(path);

export async function readFile(path: string) {
  if (!contentsByPath.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return contentsByPath.get(path);
}

export async function unlink(path: string) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  directories.delete(path);
  [...contentsByPath.keys()]
    .filter((filePath) => `${filePath}/`.startsWith(`${path}/`))
    .forEach((filePath) => contentsByPath.delete(filePath));
}

export async function copyFile(source: string, destination: string) {
  if (contentsByPath.has(destination)) {
    throw new Error(`EEXIST: ${destination}`);
  }
  if (!directories.has(destination.slice(0, destination.lastIndexOf('/')))) {
    throw new Error(`ENOENT: parent of ${destination}`);
  }
  contentsByPath.set(destination, await readFile(source));
}

export async function moveFile(source: string, destination: string) {
  await copyFile(source, destination);
  contentsByPath.delete(source);
}
