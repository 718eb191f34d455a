import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { DemoContext } from '../demo/context';

export interface SceneContext {
  page: Page;
  /** Translates into the language of the screenshot. */
  t: TFunction;
  demo: DemoContext;
  /** Clicks the last visible control whose accessible name starts with `name`. */
  pressControl(name: string): Promise<void>;
  /** Types into the visible text field whose label starts with `label`. */
  fillField(label: string, text: string): Promise<void>;
  /** Waits for `text` and scrolls it to the top. */
  scrollToText(text: string): Promise<void>;
}

/** Each file in `scenes/` exports `scenes: Scene[]`. */
export interface Scene {
  name: string;
  /** The e-mail address of a demo account. Without it the scene starts signed out. */
  account?: string;
  /** Leads from the app's first screen to the state that is captured. */
  prepare?(context: SceneContext): Promise<void>;
}
