import path from 'node:path';

import type { CDPSession, Page, Request } from 'playwright-core';

import { waitUntil } from '../acceptance/support/stack';
import { VIEWPORTS } from '../browser/helpers';
import { isApiUrl } from './responses';

/** Covers a sheet's animation and the debounce of a search field. */
const TRANSITION_DURATION_MS = 450;
const LAYOUT_DURATION_MS = 100;
const RENDER_TIMEOUT_MS = 2000;

/** The status bar and home bar of the phones that have these viewports. */
const SAFE_AREA_INSETS = {
  regular: { top: 47, bottom: 34 },
  small: { top: 20, bottom: 0 },
};

interface CaptureOptions {
  /** Skips the wait for pending API requests. */
  isLoading?: boolean;
  isScrolledToEnd?: boolean;
}

export type CaptureState = (
  name: string,
  options?: CaptureOptions,
) => Promise<void>;

function trackPendingRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', (request) => {
    if (isApiUrl(new URL(request.url()))) {
      requests.add(request);
    }
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  page.on('domcontentloaded', () => requests.clear());
  return requests;
}

/** Scrolls every vertical list of the current screen to its end. */
function scrollToEnd(page: Page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    }
  });
}

async function waitForRender(page: Page) {
  await page.waitForTimeout(LAYOUT_DURATION_MS);
  await page.evaluate(
    (timeout) =>
      new Promise((resolve) => requestIdleCallback(resolve, { timeout })),
    RENDER_TIMEOUT_MS,
  );
}

/** Writes `<pathPrefix>-<viewport>-<colorScheme>.png`, and leaves the page regular and light. */
async function captureVariants(
  page: Page,
  session: CDPSession,
  pathPrefix: string,
  { isScrolledToEnd }: CaptureOptions,
) {
  for (const viewport of ['small', 'regular'] as const) {
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS[viewport],
    });
    await page.setViewportSize(VIEWPORTS[viewport]);
    await waitForRender(page);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForRender(page);
      if (isScrolledToEnd) {
        await scrollToEnd(page);
        await waitForRender(page);
      }
      await page.screenshot({
        path: `${pathPrefix}-${viewport}-${colorScheme}.png`,
      });
    }
  }
}

/** The returned function numbers its files in the order of its calls. */
export async function createStateCapturer(
  page: Page,
  outputDirectory: string,
): Promise<CaptureState> {
  const session = await page.context().newCDPSession(page);
  const pendingRequests = trackPendingRequests(page);
  let stateCount = 0;

  return async (name, options = {}) => {
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    if (!options.isLoading) {
      await waitUntil(() => pendingRequests.size === 0);
    }
    stateCount += 1;
    const filePrefix = `${String(stateCount).padStart(2, '0')}-${name}`;
    await captureVariants(
      page,
      session,
      path.join(outputDirectory, filePrefix),
      options,
    );
  };
}
