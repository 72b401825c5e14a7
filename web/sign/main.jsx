// The signer's page is plain React DOM, so that it loads without the app's bundle.
import { createRoot } from 'react-dom/client';
import { applyTheme } from './applyTheme';
import SignerPage from './SignerPage';
import './sign.css';

applyTheme(document.documentElement);
createRoot(document.getElementById('root')).render(<SignerPage />);
