import type { Page } from 'playwright-core';

import { openTab, pressButton } from '../browser/helpers';

export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

export function selectOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).last().click();
}

export function goBack(page: Page) {
  return pressButton(page, 'Back');
}

/** Presses a button of the open sheet and waits until the sheet has closed. */
export async function closeSheet(page: Page, buttonName = 'Close') {
  await pressButton(page, buttonName);
  await page.locator('[aria-modal]').waitFor({ state: 'detached' });
}

export async function discardForm(page: Page) {
  await goBack(page);
  await closeSheet(page, 'Discard');
}

export async function openMenuItem(page: Page, name: string) {
  await openTab(page, 'More');
  await pressButton(page, name);
}

export async function openQuickAction(page: Page, name: RegExp) {
  await pressButton(page, 'Quick actions');
  await pressButton(page, name);
}
