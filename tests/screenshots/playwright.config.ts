import baseConfig, { buildWebServers } from '@/playwright.config';

export default {
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  webServer: buildWebServers('--seed').map((server) => ({ ...server, cwd: '../..' })),
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'narrow-fr', use: { locale: 'fr-FR', viewport: { width: 320, height: 640 } } },
  ],
};
