import { buildCvItems, countVisibleCvItems } from '@/lib/profiles/cv-items';
import { buildCvEntry, buildManualProject, buildProfile } from '@/tests/support/fixtures/profiles';

const PROFILE = buildProfile({
  cv_entries: [
    buildCvEntry({ id: 'entry-2026', end_date: '2026-01-01' }),
    buildCvEntry({ id: 'entry-2023', end_date: '2023-12-31', is_hidden: true }),
  ],
  manual_projects: [
    buildManualProject({ id: 'project-2026', year: 2026 }),
    buildManualProject({ id: 'project-2019', year: 2019 }),
  ],
});

test('CV entries and manual projects merge by year, latest first', () => {
  expect(buildCvItems(PROFILE).map(({ id }) => id)).toEqual([
    'entry-2026',
    'project-2026',
    'entry-2023',
    'project-2019',
  ]);
});

test('hidden CV entry is not counted', () => {
  expect(countVisibleCvItems(PROFILE)).toBe(3);
});
