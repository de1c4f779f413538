import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useState } from 'react';
import App from '../App';
import { deviceServices } from '../services/deviceServices';
import DevPanel from './panel/DevPanel';
import { createStandIns } from './standIns/createStandIns';

const standIns = createStandIns({ storage: deviceServices.storage, baseClock: deviceServices.clock });
const services = { ...deviceServices, ...standIns };

// End-to-end tests control the stand-ins through this global.
globalThis.standIns = standIns;

function DevRoot() {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <>
      <App key={launchCount} services={services} />
      <DevPanel services={services} onRestart={() => setLaunchCount((count) => count + 1)} />
    </>
  );
}

registerRootComponent(DevRoot);
