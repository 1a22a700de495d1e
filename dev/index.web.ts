import '@expo/metro-runtime';
import '@/dev/stand-ins/browser-shims';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { browserServices } from '@/dev/stand-ins/browser-services';

registerRootComponent(() => createElement(App, { services: browserServices }));
