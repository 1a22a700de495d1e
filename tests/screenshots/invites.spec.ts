import { createDraft, createUser } from '@/tests/e2e/support/api';
import { createInviteLink } from '@/tests/e2e/support/crew';
import { clickButton, fillField, findText } from '@/tests/e2e/support/interactions';
import { captureScreen, getSeedShootId, signInSeedUser, test } from '@/tests/screenshots/support';

async function getSeedInviteLink() {
  return createInviteLink(await signInSeedUser('ines'), { id: getSeedShootId('last_keeper') });
}

test('invite sheet', async ({ openApp, t }) => {
  const owner = await createUser();
  const shoot = await createDraft(owner, { title: 'Low Tide' });
  const page = await openApp(owner, `/shoot/${shoot.id}?tab=crew`);
  await clickButton(page, t('crew.inviteLink'));
  await findText(page, t('invites.link.share')).waitFor();
  await captureScreen(page, 'invites/sheet');
  await clickButton(page, t('invites.link.copy'));
  await findText(page, t('invites.link.copied')).waitFor();
  await captureScreen(page, 'invites/sheet-copied');
  await clickButton(page, t('invites.revoke.action'));
  await captureScreen(page, 'invites/revocation');
  await clickButton(page, t('invites.revoke.confirm'));
  await findText(page, t('invites.link.emptyTitle')).waitFor();
  await captureScreen(page, 'invites/sheet-revoked');
});

test('invite accept', async ({ openApp, t }) => {
  const { token } = await getSeedInviteLink();
  const page = await openApp(await createUser({ trades: ['gaffer'] }), `/invite/${token}`);
  await findText(page, t('invites.accept.role')).waitFor();
  await captureScreen(page, 'invites/accept');
});

test('invite opened by a member', async ({ openApp, t }) => {
  const { token } = await getSeedInviteLink();
  const page = await openApp(await signInSeedUser('maelle'), `/invite/${token}`);
  await findText(page, t('invites.accept.alreadyMember')).waitFor();
  await captureScreen(page, 'invites/already-member');
});

test('invalid invite', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), '/invite/unknown');
  await findText(page, t('invites.accept.invalidHint')).waitFor();
  await captureScreen(page, 'invites/invalid');
});

test('join by link', async ({ openApp, t }) => {
  const page = await openApp(await createUser(), '/my-shoots');
  await clickButton(page, t('invites.paste.title'));
  await fillField(page, t('invites.paste.field'), 'crewlight.example/invite/k3v9');
  await clickButton(page, t('invites.paste.open'));
  await findText(page, t('invites.paste.invalid')).waitFor();
  await captureScreen(page, 'invites/join-by-link');
});

for (const [name, ownerKey] of [
  ['direct', 'ines'],
  ['direct-empty', 'luc'],
]) {
  test(`invite from a profile: ${name}`, async ({ openApp, t }) => {
    const invitee = await signInSeedUser('awa');
    const page = await openApp(await signInSeedUser(ownerKey), `/profile/${invitee.id}`);
    await clickButton(page, t('profiles.menu.label'));
    await clickButton(page, t('profiles.menu.invite'));
    await findText(page, t('invites.direct.title', { name: 'Awa Diallo' })).waitFor();
    await captureScreen(page, `invites/${name}`);
  });
}
