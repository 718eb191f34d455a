import type { ParseKeys } from 'i18next';

import type { StudyKind } from '../../../src/utils/studies/types';
import { demoEmails } from '../../demo/logins';
import type { DemoSites } from '../../demo/sites';
import type { Scene, SceneContext } from '../scene';

type Step = (context: SceneContext) => Promise<void>;

/** Creates a scene that opens a site and then runs `steps`. */
function createScene(name: string, siteKey: keyof DemoSites, ...steps: Step[]): Scene {
  return {
    name,
    account: demoEmails.admin,
    async prepare(context) {
      const siteName = context.demo.sites[siteKey].name;
      await context.page.locator('input').first().fill(siteName);
      await context.pressControl(siteName);
      for (const runStep of steps) {
        await runStep(context);
      }
    },
  };
}

function pressText(key: ParseKeys): Step {
  return ({ t, pressControl }) => pressControl(t(key));
}

function startStudy(kind: StudyKind): Step[] {
  return [pressText('studies.new.title'), pressText(`studies.kinds.${kind}`)];
}

const openEseStudy: Step = ({ pressControl }) => pressControl('Loading dock extension');
const duplicateEseStudy = [openEseStudy, pressText('studies.detail.duplicate')];
const startHospitalRisk = [...startStudy('risk'), pressText('risk.preset.options.hospital')];

export const scenes: Scene[] = [
  createScene('list', 'warehouse', ({ scrollToText }) => scrollToText('Loading dock extension')),
  createScene('new', 'warehouse', pressText('studies.new.title')),
  createScene('level-editor', 'warehouse', ...startStudy('level')),
  createScene('level-detail', 'warehouse', pressText('studies.kinds.level')),
  createScene('ese-editor', 'warehouse', ...duplicateEseStudy),
  createScene('ese-map', 'warehouse', ...duplicateEseStudy, pressText('studies.ese.map')),
  createScene('ese-point', 'warehouse', ...startStudy('ese'), pressText('studies.ese.addPoint')),
  createScene(
    'ese-two-rods',
    'warehouse',
    ...duplicateEseStudy,
    pressText('studies.ese.addRod'),
    pressText('common.actions.done'),
  ),
  createScene(
    'ese-too-short',
    'warehouse',
    ...startStudy('ese'),
    async ({ page, t, fillField }) => {
      await fillField(t('studies.ese.height'), '1.5');
      await page.waitForResponse((response) => response.status() === 422);
    },
  ),
  createScene('ese-detail', 'warehouse', openEseStudy),
  createScene('conventional-editor', 'school', ...startStudy('conventional')),
  createScene('conventional-detail', 'waterTower', pressText('studies.kinds.conventional')),
  createScene('risk-structure', 'clinic', ...startHospitalRisk),
  createScene(
    'risk-line',
    'clinic',
    ...startHospitalRisk,
    pressText('risk.steps.lines'),
    pressText('risk.presetNames.powerLine'),
  ),
  createScene('risk-zones', 'clinic', ...startHospitalRisk, pressText('risk.steps.zones')),
  createScene(
    'risk-result',
    'winery',
    ...startStudy('risk'),
    pressText('risk.preset.options.industrial'),
    pressText('risk.steps.result'),
  ),
  createScene('risk-detail', 'clinic', ({ pressControl }) => pressControl('Existing protection')),
];
