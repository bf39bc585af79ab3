export { realBandPorts as standInBandPorts } from '@bunkbell/app/src/device/band-ports';

export function SimulatedBandTray() {
  return null;
}
