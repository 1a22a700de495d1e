import { execSync } from 'node:child_process';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

// The API listens one port above the preview, as in development.
const previewPort = Number(process.env.E2E_PORT ?? 8181);
export const API_URL = `http://localhost:${previewPort + 1}`;

/** Prefers the headless shell, which opens no browser window for each page. */
function findChromium(): string {
  const command = 'command -v chromium-headless-shell || command -v chromium';
  return execSync(command, { encoding: 'utf8' }).trim();
}

export function buildWebServers(apiArguments = ''): PlaywrightTestConfig['webServer'] {
  return [
    {
      command: `uv run --directory server python -m dev.e2e_server ${apiArguments}`,
      url: `${API_URL}/health`,
      env: { DEV_PORT: String(previewPort) },
      timeout: 300_000,
      // Lets the server drop its temporary database.
      gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
    },
    {
      command: `serve --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${previewPort} dev/dist`,
      port: previewPort,
      env: { NO_UPDATE_CHECK: '1' },
    },
  ];
}

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: buildWebServers(),
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Hinting rounds glyph widths to pixels, so text would wrap differently from a phone.
      args: ['--font-render-hinting=none'],
    },
  },
});
