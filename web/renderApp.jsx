import { createRoot } from 'react-dom/client';
import App from '../App';
import { claimStorage } from './claimStorage';
import { pressOnSpace } from './pressOnSpace';
import './app.css';

export function renderApp(device) {
  // Otherwise each font loads only after the first layout that needs it.
  document.fonts.forEach(font => font.load().catch(console.error));
  document.addEventListener('keydown', pressOnSpace);
  createRoot(document.getElementById('root')).render(
    <App
      device={{ ...device, claimStorage }}
      serverUrl={window.location.origin}
    />,
  );
}
