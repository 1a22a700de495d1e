import type { Page } from '@playwright/test';

import { callApi, createDraft, createUser } from '@/tests/e2e/support/api';
import { createCalledShoot, sendCall } from '@/tests/e2e/support/calls';
import { readMail, setMailLanguage, verifyEmail } from '@/tests/e2e/support/mails';
import { deleteEntry, updateEntry } from '@/tests/e2e/support/schedule';
import { buildLongText, captureScreen, test } from '@/tests/screenshots/support';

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
