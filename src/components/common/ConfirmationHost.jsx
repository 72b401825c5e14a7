import { useCallback, useState } from 'react';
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

  return (
    <ConfirmationContext.Provider value={askConfirmation}>
      {children}
      {question && <ConfirmationSheet {...question} />}
    </ConfirmationContext.Provider>
  );
};

export default ConfirmationHost;
