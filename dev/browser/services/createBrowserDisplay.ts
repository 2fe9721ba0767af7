import {Dimensions} from 'react-native';

export interface BrowserDisplay {
  /** Sets the `fontScale` that layouts read. It does not resize any text. */
  setFontScale(fontScale: number): void;
}

/**
 * On each resize, react-native-web passes its listeners one shared object whose
 * `fontScale` is 1. Create this before the app mounts, so that it is the first.
 */
export function createBrowserDisplay(): BrowserDisplay {
  let currentFontScale = 1;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentFontScale;
  });
  return {
    setFontScale(fontScale) {
      currentFontScale = fontScale;
      window.visualViewport?.dispatchEvent(new Event('resize'));
    },
  };
}
