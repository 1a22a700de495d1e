import type { ExpoConfig } from 'expo/config';

import { createExpoConfig } from './expo.config.js';

// metro.config.js refuses to bundle without API_BASE_URL. Tools that only read this file need none.
const apiBaseUrl = process.env.API_BASE_URL?.replace(/\/$/, '');
// Release builds of both systems refuse plain HTTP, so every request would fail.
if (apiBaseUrl && !apiBaseUrl.startsWith('https://')) {
  throw new Error(`API_BASE_URL must start with https://, but is "${apiBaseUrl}".`);
}
const linkHosts = apiBaseUrl ? [new URL(apiBaseUrl).hostname] : [];
const config = createExpoConfig();

export default {
  ...config,
  extra: { apiBaseUrl },
  plugins: [
    ...(config.plugins ?? []),
    './plugins/with-accent-color.js',
    './plugins/with-backup-exclusion.js',
    './plugins/with-font-scale-changes.js',
    './plugins/with-launch-intent.js',
    './plugins/with-notification-icon.js',
  ],
  ios: { ...config.ios, associatedDomains: linkHosts.map((host) => `applinks:${host}`) },
  android: {
    ...config.android,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/invite/', '/listing/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
} satisfies ExpoConfig;
