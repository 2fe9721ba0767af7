import {getCurrencies} from 'react-native-localize';
import type {DeviceServices} from '@services/DeviceServices';
import {createAppStateLifecycle} from '@services/lifecycle/createAppStateLifecycle';
import {createPrivacyPolicy} from '@services/privacyPolicy/createPrivacyPolicy';
import privacyDocumentUrl from '../../../docs/privacy.md?url';
import {createBrowserConnectivity} from './createBrowserConnectivity';
import {
  createBrowserDisplay,
  type BrowserDisplay,
} from './createBrowserDisplay';
import {createBrowserFilePicker} from './createBrowserFilePicker';
import {createBrowserLinks, type BrowserLinks} from './createBrowserLinks';
import {
  createBrowserNotifications,
  type BrowserNotifications,
} from './createBrowserNotifications';
import {createBrowserPdfRenderer} from './createBrowserPdfRenderer';
import {
  createBrowserSharing,
  type BrowserSharing,
} from './createBrowserSharing';
import {createBrowserStorage} from './createBrowserStorage';
import {
  createConsoleCrashReporter,
  type ConsoleCrashReporter,
} from './createConsoleCrashReporter';
import {
  createLocalPushGateway,
  type LocalPushGateway,
} from './createLocalPushGateway';

/** The device services, plus the methods that observe and trigger them. */
export interface BrowserServices extends DeviceServices {
  crashReporter: ConsoleCrashReporter;
  display: BrowserDisplay;
  links: BrowserLinks;
  notifications: BrowserNotifications;
  push: LocalPushGateway;
  sharing: BrowserSharing;
}

export function createBrowserServices(
  storageScope: string,
  launchUrl: string | null,
): BrowserServices {
  return {
    clipboard: {copyText: text => navigator.clipboard.writeText(text)},
    connectivity: createBrowserConnectivity(),
    crashReporter: createConsoleCrashReporter(),
    display: createBrowserDisplay(),
    filePicker: createBrowserFilePicker(),
    lifecycle: createAppStateLifecycle(),
    links: createBrowserLinks(launchUrl),
    locale: {getLanguageTags: () => [...navigator.languages], getCurrencies},
    notifications: createBrowserNotifications(storageScope),
    pdf: createBrowserPdfRenderer(),
    privacyPolicy: createPrivacyPolicy(privacyDocumentUrl),
    push: createLocalPushGateway(),
    sharing: createBrowserSharing(),
    storage: createBrowserStorage(storageScope),
  };
}
