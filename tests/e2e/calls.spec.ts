import { expect } from '@playwright/test';

import { createCalledShoot, getCallPageUrl, sendCall } from '@/tests/e2e/support/calls';
import { addMember } from '@/tests/e2e/support/crew';
import { test } from '@/tests/e2e/support/fixtures';
import { clickButton, findText } from '@/tests/e2e/support/interactions';
import { verifyEmail } from '@/tests/e2e/support/mails';
import { updateEntry } from '@/tests/e2e/support/schedule';

test('changed call reaches only the affected member', async ({ openApp }) => {
  const { owner, shoot, gaffer, gafferEntry } = await createCalledShoot();
  const electrician = await addMember(owner, shoot);
  await sendCall(owner, shoot);
  await updateEntry(owner, gafferEntry, { call_time: '06:30' });
  const ownerPage = await openApp(owner, `/shoot/${shoot.id}?tab=schedule`);
  const gafferPage = await openApp(gaffer, '/notifications');

  await clickButton(ownerPage, /^Send call/);

  await expect(findText(gafferPage, /^Call changed for .*: 06:30$/).first()).toBeVisible();
  const electricianPage = await openApp(electrician, '/notifications');
  await expect(findText(electricianPage, /^(Your call|Call changed) for/)).toHaveText([/08:00$/]);
});

test('confirmation appears live for the owner', async ({ openApp }) => {
  const { owner, shoot, gaffer } = await createCalledShoot();
  await sendCall(owner, shoot);
  const ownerPage = await openApp(owner, `/shoot/${shoot.id}`);
  await findText(ownerPage, '1 of 2 confirmed').waitFor();

  await clickButton(await openApp(gaffer, '/my-shoots'), 'Confirm call');

  await expect(findText(ownerPage, '2 of 2 confirmed')).toBeVisible();
});

test('second change clears the confirmation', async ({ openApp }) => {
  const { owner, shoot, gaffer, gafferEntry } = await createCalledShoot();
  await sendCall(owner, shoot);
  const changedEntry = await updateEntry(owner, gafferEntry, { call_time: '06:30' });
  await sendCall(owner, shoot);
  const gafferPage = await openApp(gaffer, '/my-shoots');
  await clickButton(gafferPage, 'Confirm call');
  const ownerPage = await openApp(owner, `/shoot/${shoot.id}`);
  await findText(ownerPage, '2 of 2 confirmed').waitFor();

  await updateEntry(owner, changedEntry, { call_time: '06:00' });

  await expect(findText(ownerPage, '1 of 2 confirmed')).toBeVisible();
  await expect(findText(gafferPage, 'Was 06:30')).toBeVisible();
  await expect(gafferPage.getByRole('button', { name: 'Confirm call' })).toBeVisible();
});

test("member who never opened Schedule reads their call and the crew's numbers offline", async ({
  openApp,
}) => {
  const { shoot, gaffer } = await createCalledShoot();
  const page = await openApp(gaffer);
  await page.waitForFunction(() =>
    ['my-calls', 'my-shoots', 'detail', 'schedule', 'calls', 'crew'].every((resource) =>
      Object.keys(localStorage).some((key) => key.includes(`"${resource}"`)),
    ),
  );

  await page.context().setOffline(true);

  await page.getByRole('tab', { name: 'My shoots' }).click();
  await expect(findText(page, '07:00')).toBeVisible();
  await findText(page, `${shoot.title} · Day 1 of 10`).click();
  await page.getByRole('tab', { name: 'Crew' }).click();
  await expect(findText(page, '+33 6 39 98 12 04')).toBeVisible();
});

test("member confirms from the mail's page without signing in", async ({ openApp, page }) => {
  const { owner, shoot, gaffer } = await createCalledShoot();
  await verifyEmail(gaffer);
  await sendCall(owner, shoot);
  await page.goto(await getCallPageUrl(gaffer));

  await clickButton(page, 'Confirm call');

  await expect(page.getByRole('heading', { name: 'Call confirmed' })).toBeVisible();
  const ownerPage = await openApp(owner, `/shoot/${shoot.id}`);
  await expect(findText(ownerPage, '2 of 2 confirmed')).toBeVisible();
});
