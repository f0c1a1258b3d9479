import { getDocumentAsync } from 'expo-document-picker';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { planRecords } from '../../domain/test/support/livedPlan';
import { smallPlan } from '../../domain/test/support/smallPlan';
import { aRecording, fitOf, tcxOf } from '../../domain/test/support/watchFiles';
import { press } from './support/athlete';
import { passTime, renderApp } from './support/renderApp';

const mockDisk = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class File {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.size = mockDisk.get(this.uri)?.length;
    }
    bytes = async () => mockDisk.get(this.uri);
    write = (content) => mockDisk.set(this.uri, content);
    delete = () => mockDisk.delete(this.uri);
    create() {}
  }
  return { File, Directory: File, Paths: { cache: 'cache' } };
});

const ON_PLAN = { now: '2027-03-01T18:00:00', records: planRecords(smallPlan()) };

beforeEach(() => mockDisk.clear());

it('imports picked files as that day’s session, and keeps no copy of them', async () => {
  const run = aRecording({ start: '2027-03-01T12:00:00Z' });
  mockDisk.set('run.fit', fitOf(run)).set('run.tcx', new TextEncoder().encode(tcxOf(run)));
  const assets = [...mockDisk.keys()].map((name) => ({ name, uri: name }));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  const app = await renderApp({ ...ON_PLAN, path: '/import-files' });
  await press('Choose files');
  await screen.findByText('23:20');
  expect(mockDisk.size).toBe(0);
  await press('Save 1 workout');
  await passTime(2000);
  expect(app.stored('workoutLog')).toMatchObject([{ sessionId: 'mon1', activeSec: 1400 }]);
});

it.each([
  [/^Send runs to a watch/, 'runs-from-2027-03-01.zip', 'application/zip'],
  [/^Add to a calendar/, 'training-plan.ics', 'text/calendar'],
])('%s hands a file to the share sheet', async (label, name, mimeType) => {
  await renderApp({ ...ON_PLAN, path: '/plan' });
  await press(label);
  await press('Get the file');
  await passTime(1000);
  const uri = `cache/exports/${name}`;
  expect(shareAsync).toHaveBeenLastCalledWith(uri, expect.objectContaining({ mimeType }));
  expect(mockDisk.get(uri).length).toBeGreaterThan(300);
});
