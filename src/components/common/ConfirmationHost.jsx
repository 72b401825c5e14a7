import { useCallback, useLayoutEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  ConfirmationContext,
  ConfirmationOutletContext,
} from '../../hooks/useConfirmation';
import ConfirmationOutlet from './ConfirmationOutlet';
import ConfirmationSheet from './ConfirmationSheet';

const ConfirmationHost = ({ children }) => {
  const [question, setQuestion] = useState(null);
  const askConfirmation = useCallback(
    options =>
      new Promise(resolve => {
        const onAnswer = answer => {
          setQuestion(null);
          resolve(answer);
        };
        setQuestion({ ...options, onAnswer });
      }),
    [],
  );

  // One user's open question must not pass to the next.
  const userId = useSelector(state => state.session.profile?.user.id);
  useLayoutEffect(() => setQuestion(null), [userId]);

  // iOS presents a second modal only from inside the first. So the root and each
  // open sheet render an outlet, and the topmost one shows the question.
  const outlet = question && (
    <ConfirmationOutlet>
      <ConfirmationSheet {...question} />
    </ConfirmationOutlet>
  );

  return (
    <ConfirmationContext.Provider value={askConfirmation}>
      {outlet}
      <ConfirmationOutletContext.Provider value={outlet}>
        {children}
      </ConfirmationOutletContext.Provider>
    </ConfirmationContext.Provider>
  );
};

export default ConfirmationHost;
