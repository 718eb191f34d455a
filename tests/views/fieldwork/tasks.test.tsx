import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DefectDetailScreen } from '../../../src/views/fieldwork/defects/DefectDetailScreen';
import { DefectFixScreen } from '../../../src/views/fieldwork/defects/DefectFixScreen';
import { TasksScreen } from '../../../src/views/fieldwork/tasks/TasksScreen';
import { buildPage } from '../../support/builders';
import {
  buildDefect,
  buildInspection,
  customerSite,
  fillField,
  renderFieldworkScreen,
  site,
  takePhoto,
} from '../../support/fieldwork';
import { pressButton } from '../../support/interactions';

const defect = buildDefect();
const defectOptions = { params: { defectId: defect.id }, defects: [defect] };

describe('TasksScreen', () => {
  const assignedDefect = buildDefect({
    text: 'Guard missing',
    dueOn: '2026-05-20',
    assigneeId: 'karim',
    assigneeName: 'Karim Benali',
  });
  const listTitles = () =>
    screen
      .getAllByText(/^(Guard missing|Pit cover cracked|Inspection) · /)
      .map(({ props }) => props.children.split(' · ')[0]);

  async function renderTasks() {
    await renderFieldworkScreen(TasksScreen, { defects: [defect, assignedDefect] });
    await screen.findByText(/Guard missing/);
  }

  test('lists defects and inspections by due date', async () => {
    await renderTasks();

    expect(listTitles()).toEqual(['Guard missing', 'Pit cover cracked', 'Inspection']);
  });

  test('lists only the tasks of the chosen assignee', async () => {
    await renderTasks();

    fireEvent.press(screen.getByRole('radio', { name: 'Karim Benali' }));

    expect(listTitles()).toEqual(['Guard missing']);
  });

  test('marks an inspection that has a draft', async () => {
    await renderFieldworkScreen(TasksScreen, {
      inspections: [buildInspection({ state: 'draft', verdict: undefined })],
    });

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });

  test('names the next step when there is no task', async () => {
    await renderFieldworkScreen(TasksScreen, { installations: [] });

    expect(await screen.findByText(/^Add an installation to a site/)).toBeOnTheScreen();
  });
});

describe('DefectDetailScreen', () => {
  test('leads a customer to the directory', async () => {
    const { navigations } = await renderFieldworkScreen(DefectDetailScreen, {
      ...defectOptions,
      sites: [customerSite],
    });

    await pressButton('Find a professional');

    expect(navigations).toEqual([{ name: 'Directory', params: { siteId: site.id } }]);
  });

  test('assigns the defect and keeps its due date', async () => {
    const routes = {
      'GET /sites/{id}/assignees': buildPage([{ id: 'karim', displayName: 'Karim Benali' }]),
    };
    const { server } = await renderFieldworkScreen(DefectDetailScreen, {
      ...defectOptions,
      routes,
    });

    await pressButton(/^Assignee/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Karim Benali' }));

    await screen.findByText('Defect updated');
    expect(server.getRequests('PUT /defects/{id}')[0].body).toEqual({
      version: 1,
      assigneeId: 'karim',
      dueOn: defect.dueOn,
    });
  });
});

describe('DefectFixScreen', () => {
  test('queues the repair with its note and photo when offline', async () => {
    const { stores, setAirplaneMode, isScreenOpen } = await renderFieldworkScreen(
      DefectFixScreen,
      defectOptions,
    );
    await screen.findByText('Pit cover cracked');
    setAirplaneMode(true);
    fillField('What was done', 'New cover');
    await takePhoto();

    await pressButton('Confirm repair');

    await waitFor(() => expect(isScreenOpen()).toBe(false));
    const [upload, fix] = stores.queue.store.getState().operations;
    expect(fix.input).toEqual({
      note: 'New cover',
      photos: [{ id: upload.recordId }],
      fixedAt: expect.any(String),
    });
  });
});
