import { registerRootComponent } from 'expo';
import App from './App';
import { deviceServices } from './services/deviceServices';

function Root() {
  return <App services={deviceServices} />;
}

registerRootComponent(Root);
