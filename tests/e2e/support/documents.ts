import type { Page } from '@playwright/test';

import { clickButton } from '@/tests/e2e/support/interactions';

export function buildPdfFile(name: string, paddingBytes = 1024) {
  const padding = Buffer.alloc(paddingBytes, '00ff0d0a80', 'hex');
  const buffer = Buffer.concat([Buffer.from('%PDF-1.7\n'), padding, Buffer.from('%%EOF\n')]);
  return { name, mimeType: 'application/pdf', buffer };
}

/** Clicks the button that opens a picker, and picks `file`. */
export async function pickFile(page: Page, buttonName: string, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}
