import './limitIdleCallbacks';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { i18n } from '@/i18n/i18n';

import { previewAdapters } from './adapters';
import { keepKoreanWords } from './keepKoreanWords';

/** `?api=` points the preview at another server, such as the fake one. */
const apiUrl =
  new URLSearchParams(location.search).get('api') ?? `http://${location.hostname}:8000`;

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

function Preview(): ReactElement {
  return <App adapters={previewAdapters} apiUrl={apiUrl} />;
}

keepKoreanWords();
registerRootComponent(Preview);
