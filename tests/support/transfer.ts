import type { Schemas } from '../../src/api/types';
import { SiteImportScreen } from '../../src/views/transfer/import/SiteImportScreen';
import { pressButton } from './interactions';
import { renderScreen } from './render';

type Preview = Schemas['ImportPreview'];

export function buildImportRow(overrides: Partial<Schemas['ImportRow']> = {}) {
  return {
    rowNumber: 2,
    action: 'create',
    site: { name: 'Barn', address: 'Corbas', lat: 45.67, lng: 4.9, heightM: 12.5 },
    addsInstallation: false,
    changes: [],
    errors: [],
    warnings: [],
    ...overrides,
  } satisfies Schemas['ImportRow'];
}

export function buildImportSummary(overrides: Partial<Preview['summary']> = {}) {
  return {
    createdSiteCount: 1,
    updatedSiteCount: 0,
    unchangedSiteCount: 0,
    createdInstallationCount: 0,
    invalidRowCount: 0,
    approximateSiteCount: 0,
    unlocatedSiteCount: 0,
    overdueSiteCount: 0,
    ...overrides,
  };
}

export function buildImportPreview(overrides: Partial<Preview> = {}): Preview {
  return {
    sheetNames: [],
    columns: [
      { letter: 'A', header: 'Nom', field: 'name', firstValue: 'Barn' },
      { letter: 'B', header: 'Ville', field: 'town', firstValue: 'Corbas' },
      { letter: 'C', header: 'Enseigne', field: 'ignored' },
    ],
    fieldChoices: [
      { value: 'ignored', label: 'Not imported' },
      { value: 'name', label: 'Site name' },
      { value: 'town', label: 'Town' },
    ],
    questions: [],
    rows: [buildImportRow()],
    summary: buildImportSummary(),
    digest: 'first-digest',
    ...overrides,
  };
}

/** Renders the first step, with a file in the picker that the server previews with `overrides`. */
export async function renderImport(overrides: Partial<Preview> = {}) {
  const preview = buildImportPreview(overrides);
  const context = await renderScreen(SiteImportScreen, {
    routes: { 'POST /site-imports/preview': preview, 'POST /site-imports': preview.summary },
  });
  const { documentPicker, files } = context.services;
  documentPicker.document = { name: 'sites.csv', mimeType: 'text/csv', contents: 'Nom;Ville' };
  const uploadSpy = jest.spyOn(files, 'uploadFile');
  const getSentOptions = () => JSON.parse(uploadSpy.mock.lastCall![0].fields!.options);
  return { ...context, getSentOptions };
}

export async function renderImportColumns(overrides?: Partial<Preview>) {
  const context = await renderImport(overrides);
  await pressButton('Choose a file');
  return context;
}

export async function renderImportPreview(overrides?: Partial<Preview>) {
  const context = await renderImportColumns(overrides);
  await pressButton('Continue');
  return context;
}
