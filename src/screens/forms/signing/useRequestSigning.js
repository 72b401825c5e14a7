import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useStartSigning } from '../../../api/formsApi';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useTokenSigning } from './useTokenSigning';

const emptyDraft = { values: {}, reason: '' };

/**
 * `useSigning` for the user's own signature request `id`. The answers and the
 * decline reason are kept on the device, but never the agreement or the signature.
 */
export function useRequestSigning(id) {
  const startSigning = useStartSigning();
  const tokenRef = useRef(null);
  const getToken = useCallback(async () => {
    tokenRef.current ??= (await startSigning(id)).token;
    return tokenRef.current;
  }, [startSigning, id]);
  const { getValues, setValue, discardDraft } = useDraftForm({
    draftKey: `signatureRequest:${id}`,
    defaultValues: emptyDraft,
  });
  const signing = useTokenSigning(getToken, getValues());

  const { values, reason } = signing.input;
  useEffect(() => {
    setValue('values', values);
    setValue('reason', reason);
  }, [setValue, values, reason]);

  const isAnswered = ['signed', 'declined'].includes(signing.page?.state);
  const discardAnswers = useEffectEvent(discardDraft);
  useEffect(() => {
    if (isAnswered) {
      discardAnswers();
    }
  }, [isAnswered]);

  return signing;
}
