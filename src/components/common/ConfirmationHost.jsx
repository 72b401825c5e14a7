import { useCallback, useLayoutEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { ConfirmationContext } from '../../hooks/useConfirmation';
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

  return (
    <ConfirmationContext.Provider value={askConfirmation}>
      {children}
      {question && <ConfirmationSheet {...question} />}
    </ConfirmationContext.Provider>
  );
};

export default ConfirmationHost;
