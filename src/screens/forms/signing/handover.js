import { createListeners } from '../../../sync/createListeners';

const { subscribe, notify } = createListeners();
let currentToken = null;

/**
 * The signing token of the person who holds the device, or null. It lives outside
 * the screens, which rotating a tablet or going back in a browser unmounts.
 */
export const handover = {
  subscribe,
  getToken: () => currentToken,
  setToken(token) {
    currentToken = token;
    notify();
  },
};
