import type { Page } from '@playwright/test';

/** Lists controls without a role, a name or a 44-point target, and untranslated text. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const faults: string[] = [];
    const controlSelector =
      'button, input, textarea, [tabindex="0"], [role=link], [role=tab], [role=radio], [role=checkbox]';

    for (const control of document.querySelectorAll<HTMLElement>(controlSelector)) {
      if (!control.checkVisibility() || control.closest('[aria-hidden=true]')) {
        continue;
      }
      const name = control.getAttribute('aria-label') || control.innerText.trim();
      if (!name) {
        faults.push(`No name: ${control.outerHTML.slice(0, 120)}`);
      } else if (control.tagName === 'DIV' && !control.getAttribute('role')) {
        faults.push(`No role: ${name}`);
      } else if (Math.min(control.offsetWidth, control.offsetHeight) < 44) {
        faults.push(`Target is ${control.offsetWidth}x${control.offsetHeight}: ${name}`);
      }
    }

    const untranslatedPattern = /^[a-z]\w+[.:][a-z]\w+(\.\w+)*$|\{\{|\bundefined\b|\bNaN\b/;
    for (const line of document.body.innerText.split('\n')) {
      if (untranslatedPattern.test(line) && !/\.(kr|com|org|net)$/.test(line)) {
        faults.push(`Untranslated: ${line}`);
      }
    }
    return faults;
  });
}

/**
 * Emulates the system text size, which a browser does not pass to React Native. The preview
 * drops `maxFontSizeMultiplier` before it reaches the DOM, so it is read from React's fiber.
 */
export function scaleText(page: Page, scale: number): Promise<void> {
  return page.evaluate((textScale) => {
    const selector = ':is([dir=auto], input, textarea):not([data-scaled])';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      let factor = textScale;
      for (
        let owner = fiber?.return;
        owner && typeof owner.type !== 'string';
        owner = owner.return
      ) {
        factor = Math.min(factor, owner.memoizedProps?.maxFontSizeMultiplier ?? factor);
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, scale);
}
