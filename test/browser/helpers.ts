import { execFileSync } from 'node:child_process';

import { type Browser, chromium, type Page } from 'playwright-core';

import logins from '../../dev/logins.json';

export const APP_URL = process.env.APP_URL ?? 'http://127.0.0.1:8081';

export const VIEWPORTS = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

/** Covers Metro's first build of the bundle. */
const NAVIGATION_TIMEOUT_MS = 240_000;
const ANIMATION_DURATION_MS = 600;

export function launchBrowser(): Promise<Browser> {
  const command =
    'command -v chromium || command -v chromium-browser || command -v google-chrome';
  const executablePath = execFileSync('sh', ['-c', command], {
    encoding: 'utf8',
  }).trim();
  return chromium.launch({ executablePath });
}

interface PageOptions {
  colorScheme?: 'light' | 'dark';
  viewport?: keyof typeof VIEWPORTS;
  locale?: string;
}

/** Opens the app with empty storage, like a fresh installation. */
export async function openApp(
  browser: Browser,
  {
    colorScheme = 'light',
    viewport = 'regular',
    locale = 'en-IE',
  }: PageOptions = {},
): Promise<Page> {
  const page = await browser.newPage({
    colorScheme,
    locale,
    viewport: VIEWPORTS[viewport],
    hasTouch: true,
  });
  await page.goto(APP_URL, { timeout: NAVIGATION_TIMEOUT_MS });
  return page;
}

/** Of several matches, the last one is on top: in a sheet, or on the most recent screen. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function fillField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  return page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .last()
    .fill(text);
}

export function approveAuthentication(page: Page): Promise<void> {
  return pressButton(page, 'Approve');
}

/** Signs in from Welcome and declines the biometrics offer. */
export async function signIn(
  page: Page,
  email = logins.business.email,
  password = logins.password,
): Promise<void> {
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Not now');
}

/** Writes `<pathPrefix>-<viewport>-<colorScheme>.png` for both viewports and both color schemes. */
export async function captureScreenshots(
  page: Page,
  pathPrefix: string,
): Promise<void> {
  for (const viewport of ['small', 'regular'] as const) {
    await page.setViewportSize(VIEWPORTS[viewport]);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `${pathPrefix}-${viewport}-${colorScheme}.png`,
      });
    }
  }
}
