import { expect } from '@playwright/test';

import { createDraft, createShoot, createUser } from '@/tests/e2e/support/api';
import { addMember } from '@/tests/e2e/support/crew';
import { test } from '@/tests/e2e/support/fixtures';
import { clickButton, fillField, findText, pickDateTime } from '@/tests/e2e/support/interactions';
import { createEntry } from '@/tests/e2e/support/schedule';

test('second browser sees a schedule change without reloading', async ({ openApp }) => {
  const owner = await createUser();
  const shoot = await createShoot(owner);
  const path = `/shoot/${shoot.id}?tab=schedule`;
  const memberPage = await openApp(await addMember(owner, shoot), path);
  await findText(memberPage, 'Nothing scheduled').waitFor();
  const ownerPage = await openApp(owner, path);

  await clickButton(ownerPage, 'Add the first call');
  await pickDateTime(ownerPage, 'Time', '06:30');
  await fillField(ownerPage, 'Place', 'Le Conquet harbour');
  await clickButton(ownerPage, 'Save');

  await expect(
    memberPage.getByRole('button', { name: '06:30 Call Le Conquet harbour Everyone' }),
  ).toBeVisible();
});

for (const timezoneId of ['Europe/Paris', 'America/Martinique', 'Pacific/Auckland']) {
  test(`entry on the day of a clock change reads the same in ${timezoneId}`, async ({
    openApp,
  }) => {
    const owner = await createUser();
    const draft = await createDraft(owner, { start_date: '2027-03-28', end_date: '2027-03-28' });
    await createEntry(owner, draft, { call_time: '06:30' });

    const page = await openApp(owner, `/shoot/${draft.id}?tab=schedule`, { timezoneId });

    await expect(page.getByRole('heading', { name: 'Sunday 28 March' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^06:30 Call/ })).toBeVisible();
  });
}
