import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

import type { Scene } from './scene';

const sceneDirectory = join(__dirname, 'scenes');
const loadModule = createRequire(__filename);

/** Returns the scenes whose `<file>-<name>` contains one of `filters`, or all without a filter. */
export function loadScenes(filters: string[]): Scene[] {
  return readdirSync(sceneDirectory)
    .flatMap((fileName) => {
      const scenes: Scene[] = loadModule(join(sceneDirectory, fileName)).scenes;
      const feature = basename(fileName, '.ts');
      return scenes.map((scene) => ({ ...scene, name: `${feature}-${scene.name}` }));
    })
    .filter(({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)));
}
