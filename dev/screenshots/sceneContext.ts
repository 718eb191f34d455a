import type { Page } from 'playwright-core';

import { createI18n } from '../../src/locales/createI18n';
import type { DemoContext } from '../demo/context';
import type { SceneContext } from './scene';

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'combobox'] as const;

function createPrefixPattern(text: string): RegExp {
  // Playwright normalizes the whitespace of accessible names, including no-break spaces.
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&').replace(/\s+/g, '\\s+')}`);
}

export function createSceneContext(page: Page, demo: DemoContext): SceneContext {
  return {
    page,
    demo,
    t: createI18n(demo.language).t,
    async pressControl(name) {
      const controls = CONTROL_ROLES.map((role) =>
        page.getByRole(role, { name: createPrefixPattern(name) }),
      ).reduce((union, locator) => union.or(locator));
      await controls.filter({ visible: true }).last().click();
    },
    async fillField(label, text) {
      const fields = page
        .getByLabel(createPrefixPattern(label))
        .and(page.locator('input, textarea'));
      await fields.filter({ visible: true }).last().fill(text);
    },
    async scrollToText(text) {
      const match = page.getByText(text).filter({ visible: true }).first();
      await match.evaluate((element) => element.scrollIntoView());
    },
  };
}
