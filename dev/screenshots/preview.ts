import path from 'node:path';

import type { Locale } from '@soleira/domain';
import type { Page } from 'playwright-core';

import type { ServerContext } from '../../functions/src/runtime/context';
import { createI18n } from '../../src/config/i18n';
import type { FakePhone } from '../fakes/fakePhoneState';
import { readLastSignInCode } from '../fixtures/signInCodes';
import type { Seed } from '../seed/seedEmulators';

const ANIMATION_DURATION_MS = 400;
const VISIBLE_IMAGES_LOADED_EXPRESSION = `[...document.images].every((image) => {
  const { top, left, width } = image.getBoundingClientRect();
  return image.complete || width === 0 || top >= innerHeight || left >= innerWidth;
})`;
const HIDDEN_DEV_PANEL_STYLE = '[aria-label="Dev panel"] { display: none; }';

interface PreviewOptions {
  page: Page;
  context: ServerContext;
  seed: Seed;
  locale: Locale;
  outputDirectory: string;
}

/** What a scenario uses to drive the app. Each scenario has its own page and seed data. */
export type Preview = Awaited<ReturnType<typeof createPreview>>;

export async function createPreview({
  page,
  context,
  seed,
  locale,
  outputDirectory,
}: PreviewOptions) {
  const i18n = await createI18n(locale);

  /** Screens under the current one stay in the page, so this takes the last visible match. */
  function findElement(text: string | RegExp) {
    const options = { exact: true };
    const matches = page.getByText(text, options).or(page.getByLabel(text, options));
    return matches.and(page.locator(':visible:not([aria-hidden="true"] *)')).last();
  }

  const tap = (text: string | RegExp) => findElement(text).click();
  const fillInput = (name: string, value: string) =>
    page.getByRole('textbox', { name, exact: true }).last().fill(value);

  async function signIn({ phone }: { phone: string }) {
    const t = i18n.getFixedT(null, 'signIn');
    await fillInput(t('phone.label'), phone);
    await tap(t('phone.submit'));
    await findElement(t('code.title')).waitFor();
    await fillInput(t('code.label'), await readLastSignInCode(context.firestore, phone));
    await findElement(t('code.title')).waitFor({ state: 'hidden' });
  }

  return {
    page,
    context,
    seed,
    i18n,
    findElement,
    tap,
    fillInput,
    waitForText: (text: string | RegExp) => findElement(text).waitFor(),
    setPhoneState: (changes: Partial<FakePhone>) =>
      page.evaluate((state) => globalThis.fakePhoneState.setState(state), changes),
    signIn,

    /** Signs in as the seed's manager and opens the manager home. */
    async openManagerArea() {
      await signIn(seed.people.manager);
      await tap(i18n.t('tabs.settings'));
      await tap(i18n.t('settings:managerArea'));
    },

    async captureScreen(name: string) {
      await page.waitForFunction(VISIBLE_IMAGES_LOADED_EXPRESSION);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}.png`),
        style: HIDDEN_DEV_PANEL_STYLE,
      });
    },
  };
}
