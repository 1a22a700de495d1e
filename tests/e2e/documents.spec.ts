import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { callApi, createShoot, createUser } from '@/tests/e2e/support/api';
import { addMember } from '@/tests/e2e/support/crew';
import { buildPdfFile, pickFile } from '@/tests/e2e/support/documents';
import { test } from '@/tests/e2e/support/fixtures';
import { clickButton, findText } from '@/tests/e2e/support/interactions';

test('acceptance: File size limit', async ({ openApp }) => {
  const owner = await createUser();
  const shoot = await createShoot(owner);
  const editor = await addMember(owner, shoot, {}, { isEditor: true });
  const page = await openApp(editor, `/shoot/${shoot.id}?tab=documents`);

  await page.getByRole('button', { name: 'Add document' }).first().click();
  await pickFile(page, 'Choose from Files', buildPdfFile('Storyboard.pdf', 30 * 1024 ** 2));

  await expect(findText(page, 'This file is too large. The limit is 25 MB.')).toBeVisible();
  await expect(findText(page, 'No documents yet')).toBeVisible();
  expect((await callApi(owner, 'GET', `/shoots/${shoot.id}/documents`)).items).toEqual([]);
});

test('member downloads an uploaded document byte for byte under its name', async ({ openApp }) => {
  const owner = await createUser();
  const shoot = await createShoot(owner);
  const path = `/shoot/${shoot.id}?tab=documents`;
  const memberPage = await openApp(await addMember(owner, shoot), path);
  const ownerPage = await openApp(owner, path);
  const file = buildPdfFile('Plan d’accès.pdf');
  await ownerPage.getByRole('button', { name: 'Add document' }).first().click();
  await pickFile(ownerPage, 'Choose from Files', file);
  await clickButton(ownerPage, 'Upload');

  await clickButton(memberPage, `Options for ${file.name}`);
  const pendingDownload = memberPage.waitForEvent('download');
  await clickButton(memberPage, 'Download');

  const download = await pendingDownload;
  expect(download.suggestedFilename()).toBe(file.name);
  expect(await readFile(await download.path())).toEqual(file.buffer);
});
