import { useState } from 'react';
import { useServices } from '../../hooks/useServices';

/**
 * `startSession(sendRequest, options)` opens the session that `sendRequest()`
 * resolves to, with the `options` of `sessions.open`. If the server asks for a
 * mailed code instead, `challenge` holds the props of a `SignInCodeSheet`.
 */
export function useSessionStart() {
  const { sessions } = useServices();
  const [challenge, setChallenge] = useState(null);

  async function startSession(sendRequest, options) {
    const openSession = session => sessions.open(session, options);
    const reply = await sendRequest();
    if (!reply.codeRequired) {
      await openSession(reply);
      return;
    }
    setChallenge({
      challengeToken: reply.challengeToken,
      email: reply.email,
      onVerified: openSession,
      onResend: () => startSession(sendRequest, options),
      onClose: () => setChallenge(null),
    });
  }

  return { startSession, challenge };
}
