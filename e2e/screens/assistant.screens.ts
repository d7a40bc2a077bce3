import type { Page } from '@playwright/test';

import { expect, launchApp } from '../support/app';
import { captureState, type StateContext } from '../support/captureState';

const TIME = '2027-01-14 15:00';

async function openAssistant({ page, t }: StateContext, apiUrl?: string) {
  await launchApp(page, { time: TIME, apiUrl });
  await page.getByRole('tab', { name: t('common:tabs.assistant') }).click();
}

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).last().click();
}

async function askQuestion({ page, t }: StateContext, text: string) {
  await page.getByRole('textbox', { name: t('assistant:composer.label') }).fill(text);
  await pressButton(page, t('assistant:composer.send'));
}

async function waitForCards(page: Page) {
  await expect(page.getByTestId('answer-card').first()).toBeVisible();
}

captureState('assistant-welcome', (context) => openAssistant(context));

captureState('assistant-typing', async (context) => {
  const { page, t, fakeServer } = context;
  fakeServer.setFault('slow', '/assistant');
  await openAssistant(context, fakeServer.url);
  await pressButton(page, t('assistant:prompts.seaside'));
  await expect(page.getByRole('progressbar', { name: t('assistant:typing') })).toBeVisible();
});

captureState('assistant-answer', async (context) => {
  const { page, t } = context;
  await openAssistant(context);
  await pressButton(page, t('assistant:prompts.seaside'));
  await waitForCards(page);
});

captureState('assistant-follow-up', async (context) => {
  const { page, t } = context;
  await openAssistant(context);
  await pressButton(page, t('assistant:prompts.openToday'));
  await pressButton(page, t('assistant:followUps.parking'));
  await expect(page.getByRole('button', { name: t('assistant:followUps.children') })).toBeEnabled();
});

captureState('assistant-show-all', async (context) => {
  const { page, t } = context;
  await openAssistant(context);
  await pressButton(page, t('assistant:prompts.late'));
  await waitForCards(page);
  await page.getByTestId('chat-thread').hover();
  await page.mouse.wheel(0, 2000);
});

captureState('assistant-library', async (context) => {
  const { page, language } = context;
  const questions = {
    ko: '청운문학도서관 운영시간과 휴관일',
    en: 'Cheongun Literature Library hours and closing days',
    ja: '清雲文学図書館の開館時間と休館日',
    zh: '清云文学图书馆的开放时间和闭馆日',
  };
  await openAssistant(context);
  await askQuestion(context, questions[language]);
  await waitForCards(page);
});

captureState('assistant-detail', async (context) => {
  const { page, t } = context;
  await openAssistant(context);
  await pressButton(page, t('assistant:prompts.seaside'));
  await page.getByTestId('answer-card').first().click();
});

captureState('assistant-not-understood', async (context) => {
  const { page, t, language } = context;
  const questions = {
    ko: '내일 날씨 어때?',
    en: 'What’s the weather tomorrow?',
    ja: '明日の天気は？',
    zh: '明天天气怎么样？',
  };
  await openAssistant(context);
  await askQuestion(context, questions[language]);
  await expect(page.getByRole('button', { name: t('assistant:prompts.late') })).toBeEnabled();
});

captureState('assistant-rate-limited', async (context) => {
  const { page, t, fakeServer } = context;
  await openAssistant(context, fakeServer.url);
  await pressButton(page, t('assistant:prompts.children'));
  await waitForCards(page);
  fakeServer.setFault('429', '/assistant');
  await pressButton(page, t('assistant:followUps.parking'));
  await expect(page.getByText(t('assistant:failed'))).toBeVisible();
});

captureState('assistant-offline', async (context) => {
  const { page, t } = context;
  await openAssistant(context);
  await page.context().setOffline(true);
  await pressButton(page, t('assistant:prompts.openToday'));
  await expect(page.getByText(t('assistant:failed'))).toBeVisible();
});

captureState('assistant-too-long', async (context) => {
  const { page, t } = context;
  await openAssistant(context);
  await page
    .getByRole('textbox', { name: t('assistant:composer.label') })
    .fill(`${t('assistant:prompts.seaside')} `.repeat(50).slice(0, 520));
});
