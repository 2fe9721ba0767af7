// Every browser context is a window, whose hidden toolbar would start
// renderer processes of its own.
const TOOLBAR_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

// Chromium reads only the last --disable-features, so it repeats Playwright's.
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

const V8_FLAGS = [
  // A page lives too briefly to recover the cost of optimizing its code.
  '--max-opt=1',
  // The next page in the same renderer reuses the bytecode.
  '--no-flush-bytecode',
  // Megabytes. A heap that starts large needs fewer garbage collections.
  '--min-semi-space-size=32',
  '--initial-old-space-size=256',
];

export const CHROMIUM_ARGUMENTS = [
  // Compositing on the CPU costs less than emulating a GPU.
  '--disable-gpu',
  '--disable-software-rasterizer',
  `--js-flags=${V8_FLAGS.join(' ')}`,
  `--disable-features=${[...TOOLBAR_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES].join(',')}`,
];
