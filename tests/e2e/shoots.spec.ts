import { expect } from '@playwright/test';

import { createDraft, createUser } from '@/tests/e2e/support/api';
import { test } from '@/tests/e2e/support/fixtures';
import { findText } from '@/tests/e2e/support/interactions';

test('title and tabs stay on screen after the cover scrolls away', async ({ openApp }) => {
  const owner = await createUser();
  const draft = await createDraft(owner, { description: 'A long synopsis. '.repeat(150) });
  const page = await openApp(owner, `/shoot/${draft.id}`);

  await findText(page, 'Owner').scrollIntoViewIfNeeded();

  await expect(findText(page, 'Short film · Draft')).not.toBeInViewport();
  await expect(page.getByRole('heading', { name: draft.title }).first()).toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Crew' }).first()).toBeInViewport();
});
