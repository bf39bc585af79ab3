export type AlertPorts = object;

export const realAlertPorts: AlertPorts = {};
