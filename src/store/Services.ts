import type {Backend} from '@db/Backend';
import type {DeviceServices} from '@services/DeviceServices';

/** Everything that an entry point hands to the app. */
export type Services = DeviceServices & Backend;
