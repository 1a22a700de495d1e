import { expect } from '@playwright/test';

import { callApi, createDraft, createUser } from '@/tests/e2e/support/api';
import { test } from '@/tests/e2e/support/fixtures';
import { findText } from '@/tests/e2e/support/interactions';
import { createPosition } from '@/tests/e2e/support/positions';

test('acceptance: Match alert', async ({ openApp }) => {
  const gaffer = await createUser({ trades: ['gaffer'], region: 'FR-BRE' });
  const owner = await createUser();
  const draft = await createDraft(owner, { region: 'FR-BRE' });
  await createPosition(owner, draft, { trade: 'gaffer', title: 'Gaffer, day unit' });
  await createPosition(owner, draft, { trade: 'gaffer', title: 'Gaffer, night unit' });
  const page = await openApp(gaffer, '/notifications');

  await callApi(owner, 'POST', `/shoots/${draft.id}/publish`);

  await expect(findText(page, new RegExp(draft.title))).toHaveCount(1);
});
