export type BandPorts = object;

export const realBandPorts: BandPorts = {};
