import { execSync } from 'node:child_process';
import { once } from 'node:events';
import type { Server } from 'node:http';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { LOCALES, type Locale } from '@soleira/domain';
import express from 'express';
import { chromium, type Browser } from 'playwright-core';

import { LOOPBACK_HOST } from '../emulatorConfig';
import { createPreview, type Preview } from './preview';
import { generatePhone } from '../fixtures/documents';
import { createEmulatorContext } from '../fixtures/emulatorContext';
import { seedEmulators } from '../seed/seedEmulators';
import { startDevServer } from '../server/startDevServer';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const PREVIEW_DIRECTORY = path.join(__dirname, '../dist');
const STEP_TIMEOUT_MS = 40_000;

const { values: options } = parseArgs({
  options: {
    scenario: { type: 'string', multiple: true, default: [] },
    locale: { type: 'string' },
    size: { type: 'string', default: '390x844' },
    url: { type: 'string' },
  },
});
const context = createEmulatorContext();

function getPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string')
    throw new Error('The server has no TCP port');
  return address.port;
}

async function serveStaticPreview(): Promise<string> {
  const server = express().use(express.static(PREVIEW_DIRECTORY)).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return `http://${LOOPBACK_HOST}:${getPort(server)}`;
}

async function captureScenario(browser: Browser, previewUrl: string, name: string, locale: Locale) {
  const [width = 0, height = 0] = options.size.split('x').map(Number);
  const outputDirectory = path.join('screenshots', `${locale}-${options.size}`, name);
  const seed = await seedEmulators(context, generatePhone);
  const devServer = await startDevServer({
    ...seed,
    context,
    host: LOOPBACK_HOST,
    port: 0,
  });
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    locale,
    timezoneId: seed.spaces.coworking.timezone,
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${name}: ${error.stack}`));
  // Metro's hot reloading would reset the app in the middle of a scenario.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  const preview = await createPreview({ page, context, seed, locale, outputDirectory });

  try {
    const scenario: { runScenario(preview: Preview): Promise<void> } = await import(
      path.join(SCENARIO_DIRECTORY, `${name}.ts`)
    );
    await page.goto(`${previewUrl}/?devServerPort=${getPort(devServer)}`);
    await scenario.runScenario(preview);
    console.log(`Saved ${outputDirectory}`);
  } catch (error) {
    await preview.captureScreen('failure');
    console.error(`Scenario ${name} failed; see ${outputDirectory}/failure.png`, error);
    process.exitCode = 1;
  } finally {
    await page.close();
    await Promise.all(seed.lockSite.locks.map(({ simulator }) => simulator.stopSync()));
    devServer.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const locales = LOCALES.filter((locale) => locale === (options.locale ?? locale));
  const previewUrl = options.url ?? (await serveStaticPreview());
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
  });

  for (const name of options.scenario) {
    for (const locale of locales) await captureScenario(browser, previewUrl, name, locale);
  }
  await browser.close();
}

captureScreenshots().then(
  () => process.exit(),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  }
);
