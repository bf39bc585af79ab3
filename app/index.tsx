import { registerRootComponent } from 'expo';
import { App } from './App';
import { SERVER_URL } from './src/api/server-url';
import { realDevicePorts } from './src/device/ports';

function Root() {
  return <App serverUrl={SERVER_URL} ports={realDevicePorts} />;
}

registerRootComponent(Root);
