import { dataset, expect, launchApp, test } from './support/app';

const DARK_BACKGROUND = 'rgb(20, 18, 16)';

test('acceptance check 12: Japanese and dark survive a restart, with Korean fallback names', async ({
  page,
}) => {
  const library = dataset.libraries.find(({ nameI18n }) => !nameI18n.ja)!;
  await launchApp(page, { location: library });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.getByRole('tab', { name: '設定' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: '地図' })).toBeVisible();
  await expect(page.locator('body')).toHaveCSS('background-color', DARK_BACKGROUND);
  await expect(page.getByTestId('map')).toHaveAttribute('data-color-scheme', 'dark');
  await expect(page.getByTestId('library-row').first()).toContainText(library.nameI18n.ko);
});

test('a stored dark theme is the only theme that a launch draws', async ({ page }) => {
  await page.addInitScript(() => {
    const colors = new Set<string>();
    Object.assign(window, { backgroundColors: colors });
    new MutationObserver(() => colors.add(document.body?.style.backgroundColor)).observe(document, {
      attributes: true,
      subtree: true,
    });
  });
  await launchApp(page, { storedStates: { preferences: { language: 'system', theme: 'dark' } } });

  const colors = await page.evaluate('[...backgroundColors].filter(Boolean)');
  expect(colors).toEqual([DARK_BACKGROUND]);
});

test('a settings page moves into the right pane when the device unfolds', async ({ page }) => {
  await launchApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Contact us' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Closed at five');

  await page.setViewportSize({ width: 690, height: 830 });

  await expect(page.getByTestId('detail-pane').getByRole('textbox')).toHaveValue('Closed at five');
});

test('a corrupt dataset cache is backed up and the bundled libraries appear', async ({ page }) => {
  await launchApp(page, { storedStates: { dataset: { cachedDataset: { version: 1e9 } } } });

  await expect(page.getByTestId('library-row').first()).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('dataset.backup.1'))).toContain(
    '1000000000',
  );
});
