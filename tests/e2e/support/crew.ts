import { callApi, createUser } from '@/tests/e2e/support/api';

export function createInviteLink(owner, shoot) {
  return callApi(owner, 'POST', '/invites', { shoot_id: shoot.id });
}

/** Creates a user with `profile`, who joins the shoot in their first trade. */
export async function addMember(owner, shoot, profile = {}, { isEditor = false } = {}) {
  const user = await createUser({ display_name: 'Luc Petit', trades: ['electrician'], ...profile });
  const { token } = await createInviteLink(owner, shoot);
  await callApi(user, 'POST', `/invites/${token}/join`);
  if (isEditor) {
    await callApi(owner, 'PATCH', `/shoots/${shoot.id}/members/${user.id}`, { is_editor: true });
  }
  return user;
}
