// `npm run screenshots -- [filter…] [--language en|fr] [--height points]`; see dev/README.md.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from 'playwright-core';

import { seedDemoData } from '../demo/seed';
import { chromiumPath } from '../environment';
import { buildServer } from '../server';
import { captureScene, type Variant } from './captureScene';
import { combineImages } from './combineImages';
import { loadScenes } from './loadScenes';
import { buildPreviewBundle, startPreviewServer } from './previewServer';
import type { Scene } from './scene';
import { startTemporaryServer } from '../temporaryServer';

const outputDirectory = join(__dirname, 'output');

const allVariants: Variant[] = [
  { language: 'en', viewport: { width: 390, height: 844 }, colorSchemes: ['light', 'dark'] },
  { language: 'fr', viewport: { width: 320, height: 693 }, colorSchemes: ['light'] },
];

function parseSelection(): { scenes: Scene[]; variants: Variant[] } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { language: { type: 'string' }, height: { type: 'string' } },
  });
  const scenes = loadScenes(positionals);
  const variants = allVariants
    .filter(({ language }) => language === (values.language ?? language))
    .map(({ viewport, ...variant }) => ({
      ...variant,
      viewport: { ...viewport, height: Number(values.height ?? viewport.height) },
    }));
  if (scenes.length === 0 || variants.length === 0) {
    throw new Error(`no scene matches the arguments "${process.argv.slice(2).join(' ')}"`);
  }
  return { scenes, variants };
}

async function captureScreenshots(): Promise<void> {
  const { scenes, variants } = parseSelection();
  mkdirSync(outputDirectory, { recursive: true });
  buildServer();
  const bundle = await buildPreviewBundle();
  const browser = await chromium.launch({ executablePath: chromiumPath, args: ['--disable-gpu'] });
  const imagePathsByScene = new Map<string, string[]>();

  // Scenes may change data, so each variant starts from its own database.
  for (const variant of variants) {
    const server = await startTemporaryServer(join(outputDirectory, 'server.log'));
    const demo = await seedDemoData(server, variant.language);
    const preview = await startPreviewServer(bundle, server.url);
    const options = { browser, previewUrl: preview.url, demo, variant, outputDirectory };
    for (const scene of scenes) {
      const { imagePaths, errors } = await captureScene(scene, options);
      imagePathsByScene.set(scene.name, [
        ...(imagePathsByScene.get(scene.name) ?? []),
        ...imagePaths,
      ]);
      console.log(`${errors.length === 0 ? 'ok  ' : 'FAIL'} ${scene.name} (${variant.language})`);
      for (const error of errors) {
        console.error(error);
        process.exitCode = 1;
      }
    }
    preview.stop();
    await server.stop();
  }

  const page = await browser.newPage();
  for (const [name, imagePaths] of imagePathsByScene) {
    await combineImages(page, imagePaths, join(outputDirectory, `${name}.png`));
  }
  await browser.close();
  console.log(`Screenshots and server.log are in ${outputDirectory}`);
}

captureScreenshots().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
