import { useEffect, useState, useSyncExternalStore } from 'react';
import terms from '../../rules/locales/en/terms.json';
import { deviceSwitches } from './deviceSwitches';
import { requestJson, signInAs } from './devRequests';
import MailList from './MailList';
import SwitchList from './SwitchList';
import './devPanel.css';

const REFRESH_INTERVAL_MS = 2000;

const deviceOptions = {
  network: {
    label: 'Network',
    choices: { Online: 'online', Offline: 'offline' },
  },
  location: {
    label: 'Location',
    choices: {
      'At the home': 'home',
      '2 km away': 'far',
      Weak: 'weak',
      Denied: 'denied',
    },
  },
};

const serverOptions = {
  latencyMs: {
    label: 'Latency',
    choices: { None: 0, '1 second': 1000, '5 seconds': 5000 },
  },
  outcome: {
    label: 'Server',
    choices: {
      Works: 'normal',
      'Fails (500)': 'failure',
      'Refuses writes (403)': 'refusal',
    },
  },
  hasModel: {
    label: 'Language model',
    choices: { 'Stand-in': true, 'Not set up': false },
  },
  aggregator: {
    label: 'Aggregator',
    choices: {
      Accepts: 'accept',
      Errors: 'error',
      'Refuses the data': 'refuse',
    },
  },
};

const DevPanel = () => {
  const [isOpen, setIsOpen] = useState(false);
  const [state, setState] = useState(null);
  const deviceValues = useSyncExternalStore(
    deviceSwitches.subscribe,
    deviceSwitches.getValues,
  );

  useEffect(() => {
    const loadState = () => requestJson('/dev/state').then(setState);
    loadState();
    const timer = isOpen && setInterval(loadState, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOpen]);

  const updateServerSwitches = async changes =>
    setState({
      ...state,
      switches: await requestJson('/dev/switches', 'PATCH', changes),
    });

  return (
    <aside className="dev-panel" aria-label="Dev panel">
      <button
        className="dev-tab"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        Dev
      </button>
      {isOpen && state && (
        <div className="dev-body">
          <h2>Sign in as</h2>
          {state.logins.map(login => (
            <button key={login.email} onClick={() => signInAs(login)}>
              {login.displayName} <small>{terms.roles[login.role]}</small>
            </button>
          ))}
          <h2>Switches</h2>
          <SwitchList
            options={deviceOptions}
            values={deviceValues}
            onChange={deviceSwitches.update}
          />
          <SwitchList
            options={serverOptions}
            values={state.switches}
            onChange={updateServerSwitches}
          />
          <h2>Sent mail</h2>
          <MailList mails={state.mails} />
        </div>
      )}
    </aside>
  );
};

export default DevPanel;
