import { createChatMessage } from '../../src/testing/chatFactories';
import { launchApp, type LaunchOptions } from '../support/app';
import { captureState, type StateContext } from '../support/captureState';

async function openSettings({ page, t }: StateContext, options?: LaunchOptions) {
  await launchApp(page, options);
  await page.getByRole('tab', { name: t('common:tabs.settings') }).click();
}

async function openRow(context: StateContext, name: string, options?: LaunchOptions) {
  await openSettings(context, options);
  await context.page.getByRole('button', { name }).click();
}

captureState('settings', openSettings);

captureState('settings-outdated', async (context) => {
  context.fakeServer.setFault('refused');
  await openSettings(context, { apiUrl: context.fakeServer.url });
});

captureState('settings-language', (context) =>
  openRow(context, context.t('settings:language.title')),
);

captureState('settings-credits', (context) =>
  openRow(context, context.t('settings:credits.title')),
);

captureState('settings-contact-invalid', async (context) => {
  const { page, t } = context;
  await openRow(context, t('settings:contact.title'));
  await page.getByRole('button', { name: t('settings:contact.send') }).click();
});

captureState('settings-contact-fallback', async (context) => {
  const { page, t } = context;
  await openRow(context, t('settings:contact.title'));
  await page.getByRole('textbox', { name: t('settings:contact.message') }).fill(t('appName'));
  await page.getByRole('button', { name: t('settings:contact.send') }).click();
});

captureState('settings-clear-chat', (context) =>
  openRow(context, context.t('settings:chat.label'), {
    storedStates: { chat: { messages: [createChatMessage()] } },
  }),
);
