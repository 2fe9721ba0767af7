import type {Clipboard} from './clipboard/Clipboard';
import type {Connectivity} from './connectivity/Connectivity';
import type {CrashReporter} from './crashReporter/CrashReporter';
import type {FilePicker} from './filePicker/FilePicker';
import type {AppLifecycle} from './lifecycle/AppLifecycle';
import type {IncomingLinks} from './links/IncomingLinks';
import type {DeviceLocale} from './locale/DeviceLocale';
import type {Notifications} from './notifications/Notifications';
import type {PdfRenderer} from './pdf/PdfRenderer';
import type {PrivacyPolicy} from './privacyPolicy/PrivacyPolicy';
import type {PushGateway} from './push/PushGateway';
import type {Sharing} from './sharing/Sharing';
import type {KeyValueStorage} from './storage/KeyValueStorage';

export interface DeviceServices {
  clipboard: Clipboard;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  filePicker: FilePicker;
  lifecycle: AppLifecycle;
  links: IncomingLinks;
  locale: DeviceLocale;
  notifications: Notifications;
  pdf: PdfRenderer;
  /** Absent in a build without `PRIVACY_POLICY_URL`. */
  privacyPolicy?: PrivacyPolicy;
  push?: PushGateway;
  sharing: Sharing;
  storage: KeyValueStorage;
}
