import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/app/app';
import { deriveApiBaseUrl } from '@/dev/api-base-url';
import { toastNotifications } from '@/dev/stand-ins/toast-notifications';
import { createDeviceServices } from '@/lib/device/device-services';

const apiBaseUrl = deriveApiBaseUrl(Constants.expoConfig?.hostUri ?? 'localhost:8081');
const services = { ...createDeviceServices(apiBaseUrl), localNotifications: toastNotifications };

registerRootComponent(() => createElement(App, { services }));
