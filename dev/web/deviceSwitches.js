import { createListeners } from '../../src/sync/createListeners';

const STORAGE_KEY = 'kithline-dev-switches';
const { subscribe, notify } = createListeners();
let values = {
  network: 'online',
  location: 'home',
  ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
};

/** The dev panel's switches that act in the browser. They survive a reload. */
export const deviceSwitches = {
  subscribe,
  getValues: () => values,
  update(changes) {
    values = { ...values, ...changes };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(values));
    notify();
  },
};
