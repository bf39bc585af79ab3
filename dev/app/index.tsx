import { App } from '@bunkbell/app/App';
import { registerRootComponent } from 'expo';
import { standInAlertPorts } from './alert-stand-ins';
import { SimulatedBandTray, standInBandPorts } from './band-stand-ins';
import { SERVER_URL } from './dev-api';
import { DevPanel } from './DevPanel';

const ports = { alerts: standInAlertPorts, bands: standInBandPorts };

function Root() {
  return (
    <>
      <App serverUrl={SERVER_URL} ports={ports} />
      <SimulatedBandTray />
      <DevPanel />
    </>
  );
}

registerRootComponent(Root);
