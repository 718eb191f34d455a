import { demoInstallations } from '../../demo/fieldwork/installations';
import { renderDrawing } from '../../demo/fieldwork/photos';
import { demoEmails } from '../../demo/logins';
import type { Scene, SceneContext } from '../scene';

type InstallationKey = keyof typeof demoInstallations;

async function openInstallation(
  { demo, pressControl }: SceneContext,
  key: InstallationKey,
): Promise<void> {
  const { site, fields } = demoInstallations[key];
  await pressControl(demo.sites[site].name);
  await pressControl(fields.name);
}

async function chooseOk(
  { page, t }: SceneContext,
  key: 'down_conductors' | 'counter' | 'rod_head' | 'spd',
): Promise<void> {
  const group = page.getByRole('radiogroup', { name: t(`inspections.item.${key}.title`) });
  await group.getByRole('radio', { name: t('inspections.verdict.ok') }).click();
}

/** Works offline, so that the draft does not reach the other scenes. */
async function fillInspection(context: SceneContext): Promise<void> {
  const { page, t, pressControl, fillField } = context;
  await openInstallation(context, 'warehouseRod');
  await pressControl(t('inspections.start'));
  await page.context().setOffline(true);
  await fillField(t('inspections.fields.reading'), '4');
  await chooseOk(context, 'counter');
  await fillField('South pit', '12.8');
  await fillField('North pit', '6.4');
  await chooseOk(context, 'down_conductors');
  await pressControl(t('inspections.kind.complete'));
  await page.getByRole('button', { name: t('sync.banner.offlinePending', { count: 1 }) }).waitFor();
}

async function openDefect({ t, demo, pressControl }: SceneContext): Promise<void> {
  await pressControl(demo.sites.school.name);
  await pressControl(t('inspections.item.earth_resistance.title'));
}

async function openPhoto(context: SceneContext): Promise<void> {
  await openInstallation(context, 'warehouseRod');
  await context.pressControl(context.t('photos.position', { current: 1, total: 2 }));
}

const preparations: Record<string, Scene['prepare']> = {
  installation: (context) => openInstallation(context, 'warehouseRod'),
  radioactive: (context) => openInstallation(context, 'church'),
  async editor(context) {
    await openInstallation(context, 'warehouseRod');
    await context.pressControl(context.t('common.actions.edit'));
  },
  photo: openPhoto,
  async zoom(context) {
    await openPhoto(context);
    await context.page.getByRole('dialog').dblclick();
  },
  checklist: fillInspection,
  async findings(context) {
    const { page, t, pressControl } = context;
    await fillInspection(context);
    await pressControl(t('inspections.defects.add'));
    await pressControl(t('photos.add'));
    const fileChooser = page.waitForEvent('filechooser');
    await pressControl(t('photos.choose'));
    await (
      await fileChooser
    ).setFiles({ name: 'pit.png', mimeType: 'image/png', buffer: renderDrawing('pit') });
    await context.fillField(t('photos.caption', { position: 1 }), 'South pit');
    await pressControl(t('inspections.finish'));
  },
  async review(context) {
    await fillInspection(context);
    await chooseOk(context, 'rod_head');
    await chooseOk(context, 'spd');
    await context.pressControl(context.t('inspections.finish'));
  },
  async result(context) {
    await openDefect(context);
    await context.pressControl(context.t('inspections.title'));
  },
  defect: openDefect,
  async repair(context) {
    await openDefect(context);
    await context.pressControl(context.t('tasks.fix.action'));
  },
  async tasks({ t, pressControl }) {
    await pressControl(t('navigation.tabs.More'));
    await pressControl(t('tasks.title'));
  },
};

export const scenes: Scene[] = Object.entries(preparations).map(([name, prepare]) => ({
  name,
  account: demoEmails.admin,
  prepare,
}));
