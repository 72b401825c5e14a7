import { createRoot } from 'react-dom/client';
import App from '../App';
import { claimStorage } from './claimStorage';
import './app.css';

export function renderApp(device) {
  createRoot(document.getElementById('root')).render(
    <App
      device={{ ...device, claimStorage }}
      serverUrl={window.location.origin}
    />,
  );
}
