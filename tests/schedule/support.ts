import type { ScheduleEntryDetail, ShootDetail } from '@/lib/api/generated/api.schemas';
import { buildCrewMember } from '@/tests/support/fixtures/crew';
import { buildShoot } from '@/tests/support/fixtures/shoots';
import { buildPage, mockRoute } from '@/tests/support/mock-server';
import { renderApp } from '@/tests/support/render-app';

const LIGHTING_CREW = [
  buildCrewMember({ id: 'user-maelle', display_name: 'Maëlle Guérin' }),
  buildCrewMember({ id: 'user-luc', display_name: 'Luc Petit' }),
];

export function mockSchedule(entries: ScheduleEntryDetail[]) {
  mockRoute('get', '/shoots/shoot-1/schedule', buildPage(entries));
}

/** Opens the Schedule tab as the owner, unless `shoot` gives another viewer_role. */
export function openSchedule(
  entries: ScheduleEntryDetail[],
  shoot: Partial<ShootDetail> = {},
  date = '',
) {
  mockRoute('get', '/shoots/shoot-1', buildShoot(shoot));
  mockRoute('get', '/shoots/shoot-1/members', buildPage(LIGHTING_CREW));
  mockRoute('get', '/shoots/shoot-1/calls', buildPage([]));
  mockSchedule(entries);
  return renderApp(`/shoot/shoot-1?tab=schedule&date=${date}`);
}
