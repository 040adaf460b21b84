import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { type Browser, chromium, type Page } from 'playwright-core';

import logins from '../../dev/logins.json';

export const APP_URL = process.env.APP_URL ?? 'http://127.0.0.1:8081';

export const VIEWPORTS = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

const ID_PHOTO_PATH = path.resolve(__dirname, '../../assets/splash.png');

/** Covers Metro's first build of the bundle. */
const NAVIGATION_TIMEOUT_MS = 240_000;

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

export async function selectCountry(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Country');
  await fillField(page, 'Search', name);
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function pickFile(
  page: Page,
  buttonName: string,
  filePath: string,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(filePath);
}

export async function pickIdPhoto(page: Page): Promise<void> {
  await pickFile(page, 'Choose from library', ID_PHOTO_PATH);
  await page.getByRole('button', { name: 'Retake photo' }).waitFor();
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
