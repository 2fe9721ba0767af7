import {createContext} from 'react';
import type {DeviceServices} from '@services/DeviceServices';

/** Screens reach the backend only through the store, so it is not in this type. */
export const ServicesContext = createContext<DeviceServices | null>(null);
ServicesContext.displayName = 'ServicesContext';
