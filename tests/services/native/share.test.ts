import Share from 'react-native-share';

import { shareService } from '../../../src/services/native/share';
import { contentsByPath } from './memoryFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./memoryFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const report = { area: 'durable', path: 'reports/audit.pdf', mimeType: 'application/pdf' };

beforeEach(() => {
  contentsByPath.set('/documents/files/reports/audit.pdf', 'pdf');
  Share.open.mockResolvedValue({ success: true });
});

test('shares a copy in the cache when the file is durable', async () => {
  await shareService.shareFile(report, 'Audit');

  expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/files/shared/audit.pdf');
  expect(contentsByPath.get('/cache/files/shared/audit.pdf')).toBe('pdf');
});

test('shares the same file a second time', async () => {
  await shareService.shareFile(report, 'Audit');

  expect(await shareService.shareFile(report, 'Audit')).toBe('shared');
});

test('returns cancelled when the sheet is dismissed', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  expect(await shareService.shareText('ABCD-1234')).toBe('cancelled');
});

test('rejects when the file is missing', async () => {
  contentsByPath.clear();

  await expect(shareService.shareFile(report, 'Audit')).rejects.toThrow('ENOENT');
});
