import {ServicesContext} from '@context/ServicesContext';
import type {DeviceServices} from '@services/DeviceServices';
import {useRequiredContext} from './useRequiredContext';

export function useServices(): DeviceServices {
  return useRequiredContext(ServicesContext);
}
