import { selectOfflineDocuments } from '@/lib/offline/offline-documents';
import { hasCapacity, pinFiles, selectEvictedKeys } from '@/lib/offline/storage-quota';
import { buildCallSheetDocument, buildDocument } from '@/tests/support/fixtures/documents';

const MEGABYTE = 1024 ** 2;

function buildFiles(fileCount: number, sizeBytes: number) {
  return Array.from({ length: fileCount }, (_, savedAt) => ({
    key: `file-${savedAt}`,
    name: 'Permit.pdf',
    uri: 'file:///permit',
    sizeBytes,
    savedAt,
  })).reverse();
}

test('nothing is evicted while the new file fits', () => {
  expect(selectEvictedKeys(buildFiles(2, 100 * MEGABYTE), 100 * MEGABYTE).size).toBe(0);
});

test('oldest file is evicted above the size limit', () => {
  expect([...selectEvictedKeys(buildFiles(3, 100 * MEGABYTE), 1)]).toEqual(['file-0']);
});

test('oldest file is evicted above the count limit', () => {
  expect([...selectEvictedKeys(buildFiles(600, 1), 1)]).toEqual(['file-0']);
});

test('pinned file is not evicted', () => {
  const unpinFiles = pinFiles(['file-0']);
  const evictedKeys = selectEvictedKeys(buildFiles(3, 100 * MEGABYTE), 1);
  unpinFiles();

  expect([...evictedKeys]).toEqual(['file-1']);
});

test('storage that pinned files fill has no capacity', () => {
  const unpinFiles = pinFiles(['file-0']);
  const canAddFile = hasCapacity(buildFiles(1, 300 * MEGABYTE), 1);
  unpinFiles();

  expect(canAddFile).toBe(false);
});

test('sync order is upcoming call sheets, schedules, then past call sheets', () => {
  const callSheets = ['08', '12', '09', '10'].map((day) =>
    buildCallSheetDocument({ id: day, shoot_date: `2090-03-${day}` }),
  );
  const schedule = buildDocument({ id: 'schedule', category: 'schedule' });

  const selection = selectOfflineDocuments([schedule, ...callSheets], '2090-03-10');

  expect(selection.map(({ id }) => id)).toEqual(['10', '12', 'schedule', '09', '08']);
});

test('sync skips replaced call sheets and other categories', () => {
  const documents = [buildDocument(), buildCallSheetDocument({ revision_status: 'replaced' })];

  expect(selectOfflineDocuments(documents, '2090-03-10')).toEqual([]);
});

test('sync selects at most 100 MB for a shoot', () => {
  const documents = Array(5).fill(buildCallSheetDocument({ size_bytes: 25 * MEGABYTE }));

  expect(selectOfflineDocuments(documents, '2090-03-10')).toHaveLength(4);
});
