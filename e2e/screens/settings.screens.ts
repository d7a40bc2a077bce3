import { launchApp } from '../support/app';
import { captureState, type StateContext } from '../support/captureState';

async function openSettings({ page, t }: StateContext, apiUrl?: string) {
  await launchApp(page, { apiUrl });
  await page.getByRole('tab', { name: t('common:tabs.settings') }).click();
}

async function openRow(context: StateContext, name: string) {
  await openSettings(context);
  await context.page.getByRole('button', { name }).click();
}

captureState('settings', openSettings);

captureState('settings-outdated', async (context) => {
  context.fakeServer.setFault('refused');
  await openSettings(context, context.fakeServer.url);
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

captureState('settings-clear-chat', async ({ page, t }) => {
  const message = {
    id: '1',
    role: 'user',
    text: '?',
    libraryIds: [],
    status: 'done',
    createdAt: '',
  };
  await launchApp(page, { storedStates: { chat: { messages: [message] } } });
  await page.getByRole('tab', { name: t('common:tabs.settings') }).click();
  await page.getByRole('button', { name: t('settings:chat.label') }).click();
});
