import { browserDevice } from './device';
import { registerServiceWorker } from './registerServiceWorker';
import { renderApp } from './renderApp';

renderApp(browserDevice);
window.addEventListener('load', () =>
  registerServiceWorker().catch(console.error),
);
