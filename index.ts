import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { deviceServices } from '@/lib/services/device/device-services';

import { AppRoot } from './AppRoot';

registerRootComponent(() => createElement(AppRoot, { services: deviceServices }));
