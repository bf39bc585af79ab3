import { createContext, useContext } from 'react';
import { realAlertPorts, type AlertPorts } from './alert-ports';
import { realBandPorts, type BandPorts } from './band-ports';

/** The hardware that the app uses, passed in at its root. */
export interface DevicePorts {
  alerts: AlertPorts;
  bands: BandPorts;
}

export const realDevicePorts: DevicePorts = { alerts: realAlertPorts, bands: realBandPorts };

export const DevicePortsContext = createContext(realDevicePorts);

export function useDevicePorts(): DevicePorts {
  return useContext(DevicePortsContext);
}
