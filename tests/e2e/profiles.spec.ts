import { expect } from '@playwright/test';

import { createShoot, createUser } from '@/tests/e2e/support/api';
import { addMember } from '@/tests/e2e/support/crew';
import { test } from '@/tests/e2e/support/fixtures';
import { clickButton, findText } from '@/tests/e2e/support/interactions';

test('acceptance: Auto CV', async ({ openApp }) => {
  const owner = await createUser();
  const shoot = await createShoot(owner);
  const members = [owner, await addMember(owner, shoot), await addMember(owner, shoot)];
  const page = await openApp(owner, `/shoot/${shoot.id}`);

  await clickButton(page, 'Shoot options');
  await clickButton(page, 'Wrap shoot');
  await clickButton(page, 'Wrap');
  await findText(page, "That's a wrap").waitFor();

  for (const member of members) {
    await page.goto(`/profile/${member.id}`);
    const cvEntries = page.getByRole('button', { name: /Wrapped$/ });
    await expect(cvEntries).toHaveCount(1);
    await expect(cvEntries).toContainText(shoot.title);
  }
});

test('acceptance: Following', async ({ openApp }) => {
  const followee = await createUser();
  const page = await openApp(await createUser(), `/profile/${followee.id}`);
  const followerCount = page.getByRole('button', { name: /Followers?$/ });
  await expect(followerCount).toHaveAccessibleName('0 Followers');

  for (const [buttonName, expectedCount] of [
    ['Follow', 1],
    ['Unfollow', 0],
  ]) {
    // The screen updates optimistically, so the refetch shows what the server stored.
    const refetch = page.waitForResponse(`**/users/${followee.id}`);
    await clickButton(page, buttonName);
    expect((await (await refetch).json()).follower_count).toBe(expectedCount);
    await expect(followerCount).toHaveAccessibleName(new RegExp(`^${expectedCount} `));
  }
});
