import { browserDevice } from './device';
import { renderApp } from './renderApp';
import { applyWaitingUpdate, registerServiceWorker } from './serviceWorker';

async function startApp() {
  await applyWaitingUpdate().catch(console.error);
  renderApp(browserDevice);
  await registerServiceWorker();
}

startApp().catch(console.error);
