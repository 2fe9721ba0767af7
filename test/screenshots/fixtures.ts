import type {TFunction} from 'i18next';
import {createI18n} from '@utils/i18n';
import {expect, test as base} from '../support/browser/fixtures';

/** Devices open in the locale of the Playwright project, and `t` translates into it. */
export const test = base.extend<{t: TFunction}>({
  async t({locale}, provide) {
    const language = locale?.startsWith('es') ? 'es' : 'en';
    await provide(createI18n(language).t);
  },

  // A setting also prevents reuse, so these tests may change the viewport and the clock.
  async openDevice({openDevice, locale}, provide) {
    await provide(options => openDevice({locale, ...options}));
  },
});

export {expect};
