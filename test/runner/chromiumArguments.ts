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

export const CHROMIUM_ARGUMENTS = [
  // Compositing on the CPU costs less than emulating a GPU.
  '--disable-gpu',
  '--disable-software-rasterizer',
  // A page lives too briefly to recover the cost of optimizing its code, but the
  // next page in its renderer can reuse the bytecode.
  '--js-flags=--max-opt=1 --no-flush-bytecode',
  `--disable-features=${[...TOOLBAR_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES].join(',')}`,
];
