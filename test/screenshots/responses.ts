/** States that the real server cannot produce on demand. */
import type { Page } from 'playwright-core';

import { API_URL } from '../acceptance/support/stack';

/** Compares ports, because the preview calls the API under the page's own host name. */
export function isApiUrl(url: URL): boolean {
  return url.port === new URL(API_URL).port;
}

function createUrlMatcher(pathPattern: RegExp) {
  return (url: URL) => isApiUrl(url) && pathPattern.test(url.pathname);
}

/** Replaces each response body with the result of transformBody. */
export function transformResponses(
  page: Page,
  pathPattern: RegExp,
  transformBody,
) {
  return page.route(createUrlMatcher(pathPattern), async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: transformBody(await response.json()),
    });
  });
}

export function rejectRequests(
  page: Page,
  pathPattern: RegExp,
  status = 500,
  code = 'internal_error',
) {
  return page.route(createUrlMatcher(pathPattern), (route) =>
    route.fulfill({
      status,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code, message: '', details: {} },
    }),
  );
}

export function abortRequests(page: Page, pathPattern: RegExp) {
  return page.route(createUrlMatcher(pathPattern), (route) => route.abort());
}

/** Leaves each request without a response. */
export function suspendRequests(page: Page, pathPattern: RegExp) {
  return page.route(createUrlMatcher(pathPattern), () => undefined);
}
