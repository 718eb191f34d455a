import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';

/** Writes the PNG files of `imagePaths` side by side to `outputPath`. */
export async function combineImages(
  page: Page,
  imagePaths: string[],
  outputPath: string,
): Promise<void> {
  const images = imagePaths.map(
    (path) => `<img src="data:image/png;base64,${readFileSync(path, 'base64')}">`,
  );
  const style = 'display:inline-flex;align-items:start;gap:24px;padding:24px;background:#8690A8';
  await page.setContent(`<main style="${style}">${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: outputPath });
}
