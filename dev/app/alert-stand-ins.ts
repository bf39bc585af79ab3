export { realAlertPorts as standInAlertPorts } from '@bunkbell/app/src/device/alert-ports';
