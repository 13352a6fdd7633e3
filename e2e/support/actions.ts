import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

/** Opens `path` with the user's session already stored, as on a device that signed in earlier. */
export async function openAs(page: Page, user: { token: string }, path = '/') {
  await page.goto('/health');
  await page.evaluate((token) => {
    localStorage.clear();
    localStorage.setItem('session-token', token);
  }, user.token);
  await page.goto(path);
}

/** Ignores the screens that stay mounted beneath the current one. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text).filter({ visible: true });
}

export function clickButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(faults).toEqual([]);
}
