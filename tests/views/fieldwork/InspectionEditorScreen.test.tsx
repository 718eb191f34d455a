import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { InspectionEditorScreen } from '../../../src/views/fieldwork/inspections/editor/InspectionEditorScreen';
import { buildErrorResponse } from '../../support/fakeServer';
import {
  buildInspection,
  buildInstallation,
  chooseVerdicts,
  fillField,
  getVerdictOption,
  installationId,
  PASSING_VERDICTS,
  renderFieldworkScreen,
  takePhoto,
} from '../../support/fieldwork';
import { pressButton } from '../../support/interactions';

async function renderEditor({ inspectionId, ...options } = {}) {
  const view = await renderFieldworkScreen(InspectionEditorScreen, {
    params: { installationId, inspectionId },
    ...options,
  });
  await screen.findByText('Earth resistance');
  const listOperations = () => view.stores.queue.store.getState().operations;
  const listFinalBodies = () =>
    view.server.requests.map(({ body }) => body).filter((body) => body?.state === 'final');
  return { ...view, listOperations, listFinalBodies };
}

async function renderOfflineEditor() {
  const editor = await renderEditor();
  editor.setAirplaneMode(true);
  return editor;
}

function fillPassingChecklist() {
  fillField(/^North pit/, '6,4');
  fillField(/^South pit/, '10');
  chooseVerdicts(PASSING_VERDICTS);
}

describe('checklist', () => {
  test('shows the previous reading beside each field', async () => {
    await renderEditor();

    expect(screen.getByLabelText(/North pit · last 6.1\sΩ/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reading · last 3')).toBeOnTheScreen();
  });

  test('presets Fail when "10,8" is typed', async () => {
    await renderEditor();

    fillField(/^South pit/, '10,8');

    expect(getVerdictOption('Earth resistance', 'Fail')).toBeChecked();
    expect(screen.getByText(/South pit is above the 10\sΩ limit/)).toBeOnTheScreen();
  });

  test('withdraws the preset when the reading is corrected', async () => {
    await renderEditor();
    fillField(/^South pit/, '64');

    fillField(/^South pit/, '6.4');

    expect(getVerdictOption('Earth resistance', 'Fail')).not.toBeChecked();
  });

  test('points out a counter that is higher than last time', async () => {
    await renderEditor();

    fillField(/^Reading/, '5');

    expect(screen.getByText(/^2 more strikes than at the last reading/)).toBeOnTheScreen();
  });

  test('warns against handling a radioactive head', async () => {
    await renderEditor({ installations: [buildInstallation({ hasRadioactiveHead: true })] });

    expect(screen.getByText('Radioactive head: do not handle')).toBeOnTheScreen();
  });
});

describe('autosave', () => {
  test('queues nothing before the first answer', async () => {
    const { listOperations } = await renderOfflineEditor();

    expect(listOperations()).toEqual([]);
  });

  test('writes one storage key while the user types', async () => {
    const { services } = await renderOfflineEditor();
    const itemsBefore = new Map(services.storage.items);

    fillField(/^North pit/, '6');
    fillField(/^North pit/, '6.4');

    const changedItems = [...services.storage.items].filter(
      ([key, value]) => itemsBefore.get(key) !== value,
    );
    expect(changedItems).toEqual([
      [expect.stringContaining('queue'), expect.stringContaining('6.4')],
    ]);
  });

  test('restores every answer and photo after the app is killed', async () => {
    const { services, listOperations } = await renderOfflineEditor();
    fillField(/^South pit/, '12,8');
    await takePhoto();
    fillField('Caption of photo 1', 'Loose clamp');
    await pressButton('Add defect');
    fillField('Defect 1', 'Warning sign missing');
    const inspectionId = listOperations().at(-1).recordId;
    screen.unmount();

    await renderEditor({ services, inspectionId });

    expect(screen.getByLabelText(/^South pit/)).toHaveDisplayValue('12.8');
    expect(getVerdictOption('Earth resistance', 'Fail')).toBeChecked();
    expect(screen.getByLabelText('Caption of photo 1')).toHaveDisplayValue('Loose clamp');
    expect(screen.getByLabelText('Defect 1')).toHaveDisplayValue('Warning sign missing');
  });

  test('cancels the upload of a removed photo', async () => {
    const { listOperations } = await renderOfflineEditor();
    await takePhoto();

    await pressButton('Remove photo 1');
    await pressButton('Remove');

    await waitFor(() => expect(listOperations().map(({ type }) => type)).not.toContain('upload'));
  });

  test('stores the removal of a defect and keeps the next one', async () => {
    const { listOperations } = await renderOfflineEditor();
    await pressButton('Add defect');
    await pressButton('Add defect');
    fillField('Defect 2', 'Warning sign missing');

    await pressButton('Remove defect 1');

    await waitFor(() =>
      expect(listOperations().at(-1).input.defects).toMatchObject([
        { text: 'Warning sign missing' },
      ]),
    );
    expect(screen.queryByText(/could not be saved/)).toBeNull();
  });

  test('tells the user when the storage fails', async () => {
    const { services } = await renderOfflineEditor();
    jest.spyOn(services.storage.items, 'set').mockImplementation(() => {
      throw new Error('storage is full');
    });

    fillField(/^North pit/, '6.4');

    expect(screen.getByText(/could not be saved on this phone/)).toBeOnTheScreen();
  });

  test('asks before leaving with a number that cannot be stored', async () => {
    const { goBack, isScreenOpen } = await renderEditor();
    fillField(/^North pit/, '6,4,');

    goBack();

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
    expect(isScreenOpen()).toBe(true);
  });

  test('deletes the draft after a confirmation', async () => {
    const draft = buildInspection({ state: 'draft', verdict: undefined });
    const { server } = await renderEditor({ inspections: [draft], inspectionId: draft.id });

    await pressButton('Delete draft');
    await pressButton('Delete');

    await waitFor(() =>
      expect(server.getRequests(`DELETE /inspections/${draft.id}`)).toHaveLength(1),
    );
  });
});

describe('finishing', () => {
  test('sends the readings after one tap per item and the review', async () => {
    const { listFinalBodies, navigations } = await renderEditor();
    fillPassingChecklist();

    await pressButton('Finish inspection');
    await pressButton('Confirm and finish');

    await waitFor(() => expect(navigations).toMatchObject([{ name: 'InspectionDetail' }]));
    expect(listFinalBodies()).toHaveLength(1);
    expect(listFinalBodies()[0].items[1].measurements).toMatchObject([
      { valueOhm: 6.4 },
      { valueOhm: 10 },
    ]);
  });

  test('marks each unanswered item', async () => {
    await renderEditor();
    chooseVerdicts({ 'Down conductors': 'OK' });

    await pressButton('Finish inspection');

    expect(await screen.findAllByText('Choose a verdict.')).toHaveLength(4);
  });

  test('stops asking for a reason once the item is checked', async () => {
    await renderEditor();
    chooseVerdicts({ 'Rod head': 'Not checked' });
    await pressButton('Finish inspection');
    await screen.findByText('Say why this item was not checked.');

    fireEvent.press(getVerdictOption('Rod head', 'OK'));

    await waitFor(() =>
      expect(screen.queryByText('Say why this item was not checked.')).not.toBeOnTheScreen(),
    );
  });

  test('returns to the answers when the user goes back from the review', async () => {
    const { goBack } = await renderEditor();
    fillPassingChecklist();
    await pressButton('Finish inspection');
    await screen.findByText('No defect found.');

    goBack();

    expect(screen.getByLabelText(/^North pit/)).toHaveDisplayValue('6,4');
  });

  test('keeps the review open with the message of a refusal', async () => {
    await renderEditor({
      routes: { 'POST /inspections': () => buildErrorResponse(403, 'forbidden', 'Not your site.') },
    });
    fillPassingChecklist();

    await pressButton('Finish inspection');
    await pressButton('Confirm and finish');

    expect(await screen.findByText('Not your site.')).toBeOnTheScreen();
    expect(screen.getByText(/^6.4\sΩ$/)).toBeOnTheScreen();
  });
});
