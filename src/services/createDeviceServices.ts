import {createSystemClipboard} from './clipboard/createSystemClipboard';
import {createNetInfoConnectivity} from './connectivity/createNetInfoConnectivity';
import {createSentryCrashReporter} from './crashReporter/createSentryCrashReporter';
import type {DeviceServices} from './DeviceServices';
import {createDocumentFilePicker} from './filePicker/createDocumentFilePicker';
import {createAppStateLifecycle} from './lifecycle/createAppStateLifecycle';
import {createIncomingLinks} from './links/createIncomingLinks';
import {createDeviceLocale} from './locale/createDeviceLocale';
import {createNotifeeNotifications} from './notifications/createNotifeeNotifications';
import {createHtmlToPdfRenderer} from './pdf/createHtmlToPdfRenderer';
import {createPrivacyPolicy} from './privacyPolicy/createPrivacyPolicy';
import {createSystemSharing} from './sharing/createSystemSharing';
import {createDeviceStorage} from './storage/createDeviceStorage';

export function createDeviceServices(settings: {
  sentryDsn?: string;
  privacyPolicyUrl?: string;
}): DeviceServices {
  return {
    // First, so that it reports a failure to create any other service.
    crashReporter: createSentryCrashReporter(settings.sentryDsn),
    clipboard: createSystemClipboard(),
    connectivity: createNetInfoConnectivity(),
    filePicker: createDocumentFilePicker(),
    lifecycle: createAppStateLifecycle(),
    links: createIncomingLinks(),
    locale: createDeviceLocale(),
    notifications: createNotifeeNotifications(),
    pdf: createHtmlToPdfRenderer(),
    privacyPolicy: settings.privacyPolicyUrl
      ? createPrivacyPolicy(settings.privacyPolicyUrl)
      : undefined,
    sharing: createSystemSharing(),
    storage: createDeviceStorage(),
  };
}
