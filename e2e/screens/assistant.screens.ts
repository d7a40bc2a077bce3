import type { Page } from '@playwright/test';

import type { Language } from '../../src/domain/library';
import { i18n } from '../../src/i18n/i18n';
import { expect, launchApp, type LaunchOptions } from '../support/app';
import { captureState } from '../support/captureState';

const TIME = '2027-01-14 15:00';

async function openAssistant(page: Page, tabName: string, options: LaunchOptions = {}) {
  await launchApp(page, { time: TIME, ...options });
  await page.getByRole('tab', { name: tabName }).click();
}

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).last().click();
}

async function askQuestion(page: Page, language: Language, text: string) {
  const t = i18n.getFixedT(language, 'assistant');
  await page.getByRole('textbox', { name: t('composer.label') }).fill(text);
  await pressButton(page, t('composer.send'));
}

async function waitForCards(page: Page) {
  await expect(page.getByTestId('answer-card').first()).toBeVisible();
}

captureState('assistant-welcome', async ({ page, t }) => {
  await openAssistant(page, t('common:tabs.assistant'));
});

captureState('assistant-typing', async ({ page, t, fakeServer }) => {
  fakeServer.setFault('slow', '/assistant');
  await openAssistant(page, t('common:tabs.assistant'), { apiUrl: fakeServer.url });
  await pressButton(page, t('assistant:prompts.seaside'));
  await expect(page.getByRole('progressbar', { name: t('assistant:typing') })).toBeVisible();
});

captureState('assistant-answer', async ({ page, t }) => {
  await openAssistant(page, t('common:tabs.assistant'));
  await pressButton(page, t('assistant:prompts.seaside'));
  await waitForCards(page);
});

captureState('assistant-follow-up', async ({ page, t }) => {
  await openAssistant(page, t('common:tabs.assistant'));
  await pressButton(page, t('assistant:prompts.openToday'));
  await pressButton(page, t('assistant:followUps.parking'));
  await expect(page.getByRole('button', { name: t('assistant:followUps.children') })).toBeEnabled();
});

captureState('assistant-show-all', async ({ page, t }) => {
  await openAssistant(page, t('common:tabs.assistant'));
  await pressButton(page, t('assistant:prompts.late'));
  await waitForCards(page);
  await page.getByTestId('chat-thread').hover();
  await page.mouse.wheel(0, 2000);
});

captureState('assistant-library', async ({ page, t, language }) => {
  const questions = {
    ko: '청운문학도서관 운영시간과 휴관일',
    en: 'Cheongun Literature Library hours and closing days',
    ja: '清雲文学図書館の開館時間と休館日',
    zh: '清云文学图书馆的开放时间和闭馆日',
  };
  await openAssistant(page, t('common:tabs.assistant'));
  await askQuestion(page, language, questions[language]);
  await waitForCards(page);
});

captureState('assistant-detail', async ({ page, t }) => {
  await openAssistant(page, t('common:tabs.assistant'));
  await pressButton(page, t('assistant:prompts.seaside'));
  await page.getByTestId('answer-card').first().click();
});

captureState('assistant-not-understood', async ({ page, t, language }) => {
  const questions = {
    ko: '내일 날씨 어때?',
    en: 'What’s the weather tomorrow?',
    ja: '明日の天気は？',
    zh: '明天天气怎么样？',
  };
  await openAssistant(page, t('common:tabs.assistant'));
  await askQuestion(page, language, questions[language]);
  await expect(page.getByRole('button', { name: t('assistant:prompts.late') })).toBeEnabled();
});

captureState('assistant-rate-limited', async ({ page, t, fakeServer }) => {
  await openAssistant(page, t('common:tabs.assistant'), { apiUrl: fakeServer.url });
  await pressButton(page, t('assistant:prompts.children'));
  await waitForCards(page);
  fakeServer.setFault('429', '/assistant');
  await pressButton(page, t('assistant:followUps.parking'));
  await expect(page.getByText(t('assistant:failed'))).toBeVisible();
});

captureState('assistant-offline', async ({ page, t }) => {
  await openAssistant(page, t('common:tabs.assistant'));
  await page.context().setOffline(true);
  await pressButton(page, t('assistant:prompts.openToday'));
  await expect(page.getByText(t('assistant:failed'))).toBeVisible();
});

captureState('assistant-too-long', async ({ page, t }) => {
  await openAssistant(page, t('common:tabs.assistant'));
  await page
    .getByRole('textbox', { name: t('assistant:composer.label') })
    .fill(`${t('assistant:prompts.seaside')} `.repeat(50).slice(0, 520));
});
