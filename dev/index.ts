// Fast Refresh in the browser requires this to be the first import.
import '@expo/metro-runtime';
import './browser/preview.css';

import { AppRoot } from '@/AppRoot';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/browser-services';
import { createPhoneServices } from './phone-services';

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => createElement(AppRoot, { services }));
