import { expect } from '@playwright/test';

import { createShoot, createUser, PASSWORD } from '@/tests/e2e/support/api';
import { addMember, createInviteLink } from '@/tests/e2e/support/crew';
import { test } from '@/tests/e2e/support/fixtures';
import { clickButton, fillField, findText } from '@/tests/e2e/support/interactions';
import { registerGaffer } from '@/tests/e2e/support/onboarding';

test('acceptance: Invite link', async ({ openApp }) => {
  const owner = await createUser();
  const shoot = await createShoot(owner);
  const invitee = await createUser({ display_name: 'Luc Petit', trades: ['electrician'] });
  const ownerPage = await openApp(owner, `/shoot/${shoot.id}?tab=crew`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await clickButton(ownerPage, 'Invite link');
  await clickButton(ownerPage, 'Copy link');
  await findText(ownerPage, 'Link copied').waitFor();
  const url = await ownerPage.evaluate(() => navigator.clipboard.readText());
  await clickButton(ownerPage, 'Close');

  const inviteePage = await openApp(null, new URL(url).pathname);
  await fillField(inviteePage, 'Email', invitee.email);
  await fillField(inviteePage, 'Password', PASSWORD);
  await clickButton(inviteePage, 'Sign in');
  await clickButton(inviteePage, 'Join');

  await expect(findText(inviteePage, 'Luc Petit')).toBeVisible();
  await expect(findText(ownerPage, 'Luc Petit')).toBeVisible();
});

test('acceptance: Revoked invite', async ({ openApp }) => {
  const owner = await createUser();
  const shoot = await createShoot(owner);
  const { token } = await createInviteLink(owner, shoot);
  const ownerPage = await openApp(owner, `/shoot/${shoot.id}?tab=crew`);
  await clickButton(ownerPage, 'Invite link');
  await clickButton(ownerPage, 'Revoke link');
  await clickButton(ownerPage, 'Revoke');
  await findText(ownerPage, 'No active link').waitFor();

  const inviteePage = await openApp(await createUser(), `/invite/${token}`);

  await expect(findText(inviteePage, 'This invite is no longer valid.')).toBeVisible();
});

test('acceptance: Contact privacy', async ({ openApp }) => {
  const owner = await createUser({ phone: '+33639981204' });
  const shoot = await createShoot(owner);
  const member = await addMember(owner, shoot, { phone: '+33639987118' });
  const contactDetails = /\+33|@example\.org/;
  const memberPage = await openApp(member, `/shoot/${shoot.id}?tab=crew`);
  await expect(memberPage.getByText(contactDetails)).toHaveCount(4);

  const visitorPage = await openApp(await createUser(), `/shoot/${shoot.id}?tab=crew`);

  await expect(findText(visitorPage, shoot.title)).toBeVisible();
  await expect(visitorPage.getByText(contactDetails)).toHaveCount(0);
});

test('newcomer who opens a link registers, sets up a profile and joins', async ({ openApp }) => {
  const owner = await createUser();
  const { token } = await createInviteLink(owner, await createShoot(owner));
  const page = await openApp(null, `/invite/${token}`);

  await registerGaffer(page);
  await fillField(page, 'Phone number', '06 39 98 23 60');
  await clickButton(page, 'Join');

  await expect(findText(page, '+33 6 39 98 23 60')).toBeVisible();
});
