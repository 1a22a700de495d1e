import { callApi } from '@/tests/e2e/support/api';

/** Creates an entry for everyone on the shoot's first day. A day's first entry is a call. */
export function createEntry(editor, shoot, overrides = {}) {
  return callApi(editor, 'POST', '/schedule-entries', {
    shoot_id: shoot.id,
    date: shoot.start_date,
    call_time: '08:00',
    location: 'Petit Minou lighthouse',
    ...overrides,
  });
}

export function updateEntry(editor, entry, changes) {
  return callApi(editor, 'PATCH', `/schedule-entries/${entry.id}`, {
    version: entry.version,
    ...changes,
  });
}

export function deleteEntry(editor, entry) {
  return callApi(editor, 'DELETE', `/schedule-entries/${entry.id}`);
}
