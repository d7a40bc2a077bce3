import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { nativeAdapters } from '@/adapters/native';
import { getApiUrl } from '@/api/apiUrl';
import { App } from '@/App';

registerRootComponent(() => createElement(App, { adapters: nativeAdapters, apiUrl: getApiUrl() }));
