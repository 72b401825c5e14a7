import { browserDevice } from './device';
import { renderApp } from './renderApp';

renderApp(browserDevice);
