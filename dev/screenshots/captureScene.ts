import { join } from 'node:path';
import type { Browser, Page } from 'playwright-core';

import type { DemoContext } from '../demo/context';
import { DEMO_PASSWORD } from '../demo/logins';
import { trackRequests } from './idle';
import type { Scene, SceneContext } from './scene';
import { createSceneContext } from './sceneContext';

const STEP_TIMEOUT_MS = 15_000;
const EXPECTED_ERROR_PATTERN = /^Failed to load resource|ERR_INTERNET_DISCONNECTED/;
const LOAD_TIMEOUT_MS = 60_000;

export interface Variant {
  language: DemoContext['language'];
  viewport: { width: number; height: number };
  colorSchemes: ('light' | 'dark')[];
}

export interface CaptureOptions {
  browser: Browser;
  previewUrl: string;
  demo: DemoContext;
  variant: Variant;
  outputDirectory: string;
}

export interface Capture {
  imagePaths: string[];
  errors: string[];
}

/** Captures `scene` in each color scheme. After a failed step, the images show where it stopped. */
export async function captureScene(scene: Scene, options: CaptureOptions): Promise<Capture> {
  const { browser, previewUrl, demo, variant, outputDirectory } = options;
  const page = await browser.newPage({
    viewport: variant.viewport,
    deviceScaleFactor: 1.5,
    locale: variant.language,
    timezoneId: 'Europe/Paris',
    reducedMotion: 'reduce',
    permissions: ['notifications'],
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const errors = collectErrors(page);
  const waitUntilIdle = trackRequests(page);
  const context = createSceneContext(page, demo);

  try {
    await page.goto(previewUrl, { timeout: LOAD_TIMEOUT_MS });
    if (scene.account) {
      await signIn(context, scene.account);
    }
    await scene.prepare?.(context);
    await waitUntilIdle();
    // A click during a change of tab makes Playwright scroll the tab view sideways.
    await page
      .locator('div')
      .evaluateAll((views) => views.forEach((view) => (view.scrollLeft = 0)));
  } catch (error) {
    errors.add(String(error));
  }

  const imagePaths = [];
  for (const colorScheme of variant.colorSchemes) {
    const path = join(outputDirectory, `${scene.name}.${variant.language}.${colorScheme}.png`);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(300);
    await page.screenshot({ path, timeout: LOAD_TIMEOUT_MS });
    imagePaths.push(path);
  }
  await page.close();
  return { imagePaths, errors: [...errors] };
}

function collectErrors(page: Page): Set<string> {
  const errors = new Set<string>();
  page.on('pageerror', (error) => errors.add(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium also logs the 4xx responses and offline requests that a scene causes on purpose.
    if (message.type() === 'error' && !EXPECTED_ERROR_PATTERN.test(message.text())) {
      errors.add(message.text());
    }
  });
  page.on('response', (response) => {
    if (response.status() >= 500) {
      errors.add(`${response.url()} answered ${response.status()}`);
    }
  });
  return errors;
}

async function signIn(context: SceneContext, email: string): Promise<void> {
  const { page, t, fillField, pressControl } = context;
  await fillField(t('auth.email'), email);
  await fillField(t('auth.password'), DEMO_PASSWORD);
  await pressControl(t('auth.signIn.title'));
  await page.locator('input[type=password]').waitFor({ state: 'detached' });
}
