/** Usage: npm run screenshots [-- FILTER], where FILTER is a regular expression for scenario names. */
import { rmSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import type { Browser } from 'playwright-core';

import { launchBrowser, openApp } from '../browser/helpers';
import { createStateCapturer } from './capture';
import { SCENARIOS } from './scenarios';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const CONCURRENT_PAGE_COUNT = 3;

const filter = process.argv[2] ?? '';
const selectedScenarios = Object.entries(SCENARIOS).filter(([name]) =>
  new RegExp(filter).test(name),
);
if (selectedScenarios.length === 0) {
  throw new Error(
    `filter="${filter}" matches none of: ${Object.keys(SCENARIOS).join(', ')}`,
  );
}

describe(
  `screenshots in ${OUTPUT_DIRECTORY}`,
  { concurrency: CONCURRENT_PAGE_COUNT },
  () => {
    let browser: Browser;
    before(async () => {
      browser = await launchBrowser();
    });
    after(() => browser.close());

    for (const [name, runScenario] of selectedScenarios) {
      test(name, async () => {
        const scenarioDirectory = path.join(OUTPUT_DIRECTORY, name);
        rmSync(scenarioDirectory, { recursive: true, force: true });
        const page = await openApp(browser);
        try {
          await runScenario(
            page,
            await createStateCapturer(page, scenarioDirectory),
          );
        } catch (error) {
          await page.screenshot({
            path: path.join(scenarioDirectory, 'failure.png'),
          });
          throw error;
        } finally {
          await page.unrouteAll({ behavior: 'ignoreErrors' });
          await page.close();
        }
      });
    }
  },
);
