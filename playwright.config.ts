import {defineConfig} from '@playwright/test';
import {getLoopbackUrl} from './dev/ports';
import {CHROMIUM_ARGUMENTS} from './test/runner/chromiumArguments';
import {findChromium} from './test/runner/findChromium';
import {ports} from './test/support/ports';

const STORY_FILES = ['sharedFund.spec.ts', 'treasurersDay.spec.ts'];

export default defineConfig({
  testMatch: '*.spec.ts',
  tsconfig: './tsconfig.json',
  outputDir: '.cache/playwright',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: getLoopbackUrl(ports.app),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium(), args: CHROMIUM_ARGUMENTS},
  },
  projects: [
    // The longest tests start first, so that the workers finish together.
    {name: 'browser-stories', testDir: 'test/browser', testMatch: STORY_FILES},
    {name: 'browser', testDir: 'test/browser', testIgnore: STORY_FILES},
    ...['en-US', 'es-ES'].map(locale => ({
      name: `screenshots-${locale}`,
      testDir: 'test/screenshots',
      timeout: 600_000,
      use: {locale},
    })),
  ],
});
