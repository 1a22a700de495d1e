import type { ExpoConfig } from 'expo/config';

import { createExpoConfig } from './expo.config.js';

// metro.config.js refuses to bundle without API_BASE_URL. Tools that only read this file need none.
const apiBaseUrl = process.env.API_BASE_URL?.replace(/\/$/, '');
const linkHosts = apiBaseUrl ? [new URL(apiBaseUrl).hostname] : [];
const config = createExpoConfig();

export default {
  ...config,
  extra: { apiBaseUrl },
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
