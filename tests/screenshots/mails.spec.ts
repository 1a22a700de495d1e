import type { Page } from '@playwright/test';

import { callApi, createDraft, createShoot, createUser, PASSWORD } from '@/tests/e2e/support/api';
import { createCalledShoot, sendCall } from '@/tests/e2e/support/calls';
import { readMail, setMailLanguage, verifyEmail } from '@/tests/e2e/support/mails';
import { createApplication, createPosition } from '@/tests/e2e/support/positions';
import { deleteEntry, updateEntry } from '@/tests/e2e/support/schedule';
import { buildLongText, captureScreen, test, UNMATCHED_TRADE } from '@/tests/screenshots/support';

async function captureMail(page: Page, name: string, recipient, index: number) {
  await page.setContent(
    await callApi(null, 'POST', '/dev/mails/html', await readMail(recipient, index)),
  );
  await captureScreen(page, `mails/${name}`);
}

test('call mails', async ({ page, locale }) => {
  const { owner, shoot, gaffer, gafferEntry, generalEntry } = await createCalledShoot({
    title: 'Low Tide',
  });
  await setMailLanguage(gaffer, locale);
  await verifyEmail(gaffer);
  await sendCall(owner, shoot);
  await captureMail(page, 'call', gaffer, 1);
  await updateEntry(owner, gafferEntry, { call_time: '06:30', location: 'Le Conquet harbour' });
  await sendCall(owner, shoot);
  await captureMail(page, 'call-changed', gaffer, 2);
  await deleteEntry(owner, gafferEntry);
  await deleteEntry(owner, generalEntry);
  await sendCall(owner, shoot);
  await captureMail(page, 'call-cancelled', gaffer, 3);
});

test('verification and invite mails', async ({ page, locale }) => {
  const owner = await createUser();
  const draft = await createDraft(owner, { title: buildLongText(80) });
  const invitee = await createUser();
  await setMailLanguage(invitee, locale);
  await verifyEmail(invitee);
  await captureMail(page, 'verification', invitee, 0);
  await callApi(owner, 'POST', `/users/${invitee.id}/invites`, { shoot_id: draft.id });
  await captureMail(page, 'invite', invitee, 1);
});

test('application result mails', async ({ page, locale }) => {
  const [owner, applicant] = [await createUser(), await createUser()];
  const shoot = await createShoot(owner, { title: 'Low Tide' });
  await setMailLanguage(applicant, locale);
  await verifyEmail(applicant);

  for (const [index, decision] of ['reject', 'accept'].entries()) {
    const position = await createPosition(owner, shoot, { trade: UNMATCHED_TRADE });
    const application = await createApplication(applicant, position);
    await callApi(owner, 'POST', `/applications/${application.id}/${decision}`);
    await callApi(owner, 'POST', `/positions/${position.id}/close`);
    await captureMail(page, `application-${decision}`, applicant, index + 1);
  }
});

test('password mails', async ({ page, locale }) => {
  const user = await createUser();
  await setMailLanguage(user, locale);
  await verifyEmail(user);
  await callApi(null, 'POST', '/auth/password-reset/code', { email: user.email });
  await captureMail(page, 'password-reset', user, 1);

  await callApi(user, 'PUT', '/users/me/password', {
    current_password: PASSWORD,
    new_password: 'a new password',
  });
  await captureMail(page, 'password-changed', user, 2);
});
