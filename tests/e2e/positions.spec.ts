import { expect } from '@playwright/test';

import { buildUniqueTitle, createShoot, createUser } from '@/tests/e2e/support/api';
import { test } from '@/tests/e2e/support/fixtures';
import { clickButton, findText } from '@/tests/e2e/support/interactions';
import { createApplication, createPosition } from '@/tests/e2e/support/positions';

test('acceptance: Filling a position', async ({ openApp }) => {
  const owner = await createUser();
  const shoot = await createShoot(owner);
  const position = await createPosition(owner, shoot, { title: buildUniqueTitle(), headcount: 1 });
  await createApplication(await createUser({ display_name: 'Yann Riou' }), position);
  const visitorPage = await openApp(await createUser(), '/listings');
  await visitorPage.getByRole('searchbox').fill(shoot.title);
  await expect(findText(visitorPage, position.title)).toBeVisible();
  const ownerPage = await openApp(owner, `/shoot/${shoot.id}?tab=positions`);

  await clickButton(ownerPage, 'Accept Yann Riou');
  await clickButton(ownerPage, 'Add to the crew');

  await expect(findText(ownerPage, 'Filled')).toBeVisible();
  const laterVisitorPage = await openApp(await createUser(), '/listings');
  await laterVisitorPage.getByRole('searchbox').fill(shoot.title);
  await expect(findText(laterVisitorPage, 'No listings match these filters')).toBeVisible();
});
