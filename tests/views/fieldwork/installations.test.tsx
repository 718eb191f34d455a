import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { InstallationEditorScreen } from '../../../src/views/fieldwork/installations/editor/InstallationEditorScreen';
import { InstallationDetailScreen } from '../../../src/views/fieldwork/installations/InstallationDetailScreen';
import { StartInspectionButton } from '../../../src/views/fieldwork/StartInspectionButton';
import { buildErrorResponse } from '../../support/fakeServer';
import {
  buildInspection,
  buildInstallation,
  customerSite,
  fillField,
  installationId,
  northPit,
  renderFieldworkScreen,
  site,
  southPit,
  takePhoto,
} from '../../support/fieldwork';
import { pressButton } from '../../support/interactions';

describe('InstallationEditorScreen', () => {
  async function renderEditor(params = { installationId }, options = {}) {
    const view = await renderFieldworkScreen(InstallationEditorScreen, {
      params: { siteId: site.id, ...params },
      ...options,
    });
    await screen.findByText('Equipment');
    async function saveAndGetBody() {
      await pressButton('Save');
      await waitFor(() => expect(view.isScreenOpen()).toBe(false));
      return view.server.requests.find(({ body }) => body?.standard).body;
    }
    return { ...view, saveAndGetBody };
  }

  async function chooseType(label: string) {
    await pressButton(/^Type/);
    fireEvent.press(await screen.findByRole('radio', { name: label }));
  }

  test('creates an installation from a type and a standard', async () => {
    const { saveAndGetBody } = await renderEditor({});
    await chooseType('Mesh');
    fireEvent.press(await screen.findByRole('radio', { name: 'IEC 62305' }));

    expect(await saveAndGetBody()).toMatchObject({
      siteId: site.id,
      type: 'mesh',
      standard: 'iec_62305',
    });
  });

  test('asks for the type and the standard when they are missing', async () => {
    await renderEditor({});

    await pressButton('Save');

    expect(await screen.findAllByText('Choose an option.')).toHaveLength(2);
  });

  test('keeps the id of a renamed test point', async () => {
    const { saveAndGetBody } = await renderEditor();

    fillField('Test point 1', 'Gate pit');

    expect((await saveAndGetBody()).earthTestPoints).toEqual([
      { id: northPit.id, name: 'Gate pit' },
      southPit,
    ]);
  });

  test('keeps the time of an unchanged counter reading', async () => {
    const { saveAndGetBody } = await renderEditor();

    expect(await saveAndGetBody()).toMatchObject({
      counterReading: 3,
      counterReadAt: '2026-05-14T09:00:00Z',
    });
  });

  test('drops ΔT when the type is no longer an ESE rod', async () => {
    const { saveAndGetBody } = await renderEditor();
    fillField('Triggering advance ΔT', '30');

    await chooseType('Single rod');

    expect(await saveAndGetBody()).not.toHaveProperty('deltaTUs');
  });

  test('refuses 24 months without level III or IV', async () => {
    await renderEditor();
    fireEvent.press(screen.getByLabelText('24 months'));

    await pressButton('Save');

    expect(
      await screen.findByText('24 months needs protection level III or IV.'),
    ).toBeOnTheScreen();
  });

  test('keeps the values and shows the field error of a refusal', async () => {
    const refuse = () =>
      buildErrorResponse(422, 'invalid_fields', 'Invalid.', { maker: 'Not accepted.' });
    await renderEditor(undefined, { routes: { 'PUT /installations/{id}': refuse } });
    fillField('Manufacturer', 'Keraunis');

    await pressButton('Save');

    expect(await screen.findByText('Not accepted.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Manufacturer')).toHaveDisplayValue('Keraunis');
  });

  test('keeps a photo queued when the form is saved offline', async () => {
    const { stores, setAirplaneMode, isScreenOpen } = await renderEditor();
    setAirplaneMode(true);
    await takePhoto();

    await pressButton('Save');

    await waitFor(() => expect(isScreenOpen()).toBe(false));
    expect(stores.queue.store.getState().operations).toMatchObject([
      { type: 'upload' },
      { type: 'save' },
    ]);
  });

  test('cancels the upload of a photo when the form is discarded', async () => {
    const { stores, setAirplaneMode, goBack } = await renderEditor();
    setAirplaneMode(true);
    await takePhoto();

    goBack();
    await pressButton(/^Discard/);

    await waitFor(() => expect(stores.queue.store.getState().operations).toEqual([]));
  });
});

describe('InstallationDetailScreen', () => {
  const renderDetail = (options) =>
    renderFieldworkScreen(InstallationDetailScreen, { params: { installationId }, ...options });

  test('charts the readings of a test point against the limit', async () => {
    const earthReadings = [5, 8.9].map((valueOhm, index) => ({
      date: `202${index}-05-14`,
      testPointId: southPit.id,
      valueOhm,
    }));

    await renderDetail({
      routes: { 'GET /installations/{id}/history': { earthReadings, counterReadings: [] } },
    });

    expect(await screen.findByText(/South pit · 8.9\sΩ/)).toBeOnTheScreen();
    expect(screen.getByText(/^Limit/)).toBeOnTheScreen();
  });

  test('gives the deadline of the check after a strike', async () => {
    await renderDetail({
      installations: [
        buildInstallation({
          uninspectedStrikeAt: '2026-07-03T12:00:00Z',
          strikeDueOn: '2026-08-03',
        }),
      ],
    });

    expect(await screen.findByText(/checked by 3 Aug 2026/)).toBeOnTheScreen();
  });

  test('offers a customer editing but no inspection', async () => {
    await renderDetail({ sites: [customerSite] });

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start inspection' })).toBeNull();
  });

  test('offers no inspection on a read-only site', async () => {
    await renderDetail({ sites: [{ ...site, isReadOnly: true }] });

    await screen.findByText(site.name);

    expect(screen.queryByRole('button', { name: 'Start inspection' })).toBeNull();
  });

  test('deletes the installation after naming it', async () => {
    const { server } = await renderDetail();

    await pressButton('Delete installation');
    await screen.findByText('Delete North roof rod?');
    await pressButton('Delete');

    await waitFor(() => expect(server.getRequests('DELETE /installations/{id}')).toHaveLength(1));
  });
});

describe('StartInspectionButton', () => {
  const renderButton = (options) =>
    renderFieldworkScreen(() => <StartInspectionButton siteId={site.id} />, options);

  test('resumes the draft of the user and not that of a colleague', async () => {
    const draft = buildInspection({ state: 'draft' });
    const { navigations } = await renderButton({
      inspections: [
        draft,
        buildInspection({ state: 'draft', date: '2026-06-01', authorId: 'colleague' }),
      ],
    });

    await pressButton('Resume draft');

    expect(navigations).toEqual([
      { name: 'InspectionEditor', params: { installationId, inspectionId: draft.id } },
    ]);
  });

  test('asks which installation when the site has several', async () => {
    const { navigations } = await renderButton({
      installations: [buildInstallation(), buildInstallation({ id: 'second', name: 'Main panel' })],
    });

    await pressButton('Start inspection');
    await pressButton('Main panel');

    await waitFor(() =>
      expect(navigations).toEqual([
        { name: 'InspectionEditor', params: { installationId: 'second' } },
      ]),
    );
  });
});
