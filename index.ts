import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createDeviceServices } from '@/lib/device/device-services';
import { localNotifications } from '@/lib/device/local-notifications';

const { apiBaseUrl } = Constants.expoConfig?.extra as { apiBaseUrl: string };
const services = { ...createDeviceServices(apiBaseUrl), localNotifications };

registerRootComponent(() => createElement(App, { services }));
