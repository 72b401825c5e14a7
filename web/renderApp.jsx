import { createRoot } from 'react-dom/client';
import App from '../App';
import './app.css';

export function renderApp(device) {
  createRoot(document.getElementById('root')).render(
    <App device={device} serverUrl={window.location.origin} />,
  );
}
