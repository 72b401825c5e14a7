import { createRoot } from 'react-dom/client';
import { browserDevice } from '../../web/device';
import { renderApp } from '../../web/renderApp';
import DevPanel from './DevPanel';
import { simulatedLocation } from './simulatedLocation';
import { simulatedNetwork } from './simulatedNetwork';

renderApp({
  ...browserDevice,
  location: simulatedLocation,
  network: simulatedNetwork,
});
createRoot(document.getElementById('dev-panel')).render(<DevPanel />);
