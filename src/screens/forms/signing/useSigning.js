// The signer's page in `web/sign/` uses this too, so it imports only React.
import { useCallback, useEffect, useRef, useState } from 'react';

const emptyInput = {
  values: {},
  agreed: false,
  isTyped: false,
  image: null,
  typedName: '',
  isDeclining: false,
  reason: '',
};

function describeFailure({ code, message, fields }, errors, texts) {
  if (fields) {
    const hasErrors = Object.values(errors).some(Boolean);
    return hasErrors ? (errors.values ?? texts.checkFields) : null;
  }
  return code === 'already_answered' ? message : texts.failed;
}

/**
 * The state of one signer's form. `sendRequest({ method, path, params, data })` calls
 * `/signing/<token><path>`, and resolves to the reply or rejects with the error reply.
 * `page` is the latest reply: its `state`, `texts` and, while it is open, `form`.
 * `initialInput` overrides fields of the empty `input`.
 */
export function useSigning(sendRequest, initialInput) {
  const [page, setPage] = useState(null);
  const [input, setInput] = useState({ ...emptyInput, ...initialInput });
  const [failure, setFailure] = useState(null);
  const [errors, setErrors] = useState({});
  const [isBusy, setIsBusy] = useState(false);
  const isBusyRef = useRef(false);

  const runRequest = useCallback(
    async request => {
      // One request at a time, so that what is signed is what is on screen.
      if (isBusyRef.current) {
        return;
      }
      isBusyRef.current = true;
      setIsBusy(true);
      setFailure(null);
      setErrors({});
      try {
        setPage(await sendRequest({ path: '', ...request }));
      } catch (error) {
        if (error.texts) {
          setPage({ ...error });
        } else {
          setFailure(error);
          setErrors(error.fields ?? {});
        }
      } finally {
        isBusyRef.current = false;
        setIsBusy(false);
      }
    },
    [sendRequest],
  );

  const loadPage = useCallback(
    language => runRequest({ method: 'GET', params: language && { language } }),
    [runRequest],
  );
  useEffect(() => {
    loadPage();
  }, [loadPage]);

  const clearError = path =>
    setErrors(current => ({ ...current, [path]: undefined }));

  function changeInput(changes) {
    setInput(current => ({ ...current, ...changes }));
    Object.keys(changes).forEach(clearError);
  }

  function changeValue(key, value) {
    setInput(current => ({
      ...current,
      values: { ...current.values, [key]: value },
    }));
    clearError(`values.${key}`);
  }

  function submit() {
    const { values, agreed, isTyped, image, typedName, isDeclining, reason } =
      input;
    const { language } = page;
    const signature = isTyped ? { typedName } : { image };
    return runRequest(
      isDeclining
        ? { method: 'POST', path: '/decline', data: { language, reason } }
        : { method: 'POST', data: { language, values, agreed, ...signature } },
    );
  }

  return {
    page,
    input,
    errors,
    failure,
    failureText:
      failure && page && describeFailure(failure, errors, page.texts),
    isBusy,
    loadPage,
    changeInput,
    changeValue,
    getValue: field =>
      field.key in input.values ? input.values[field.key] : field.value,
    // Either switch unmounts the pad, which comes back empty.
    setIsTyped: isTyped =>
      isTyped !== input.isTyped && changeInput({ isTyped, image: null }),
    toggleDeclining() {
      setFailure(null);
      changeInput({ isDeclining: !input.isDeclining, image: null });
    },
    submit,
  };
}
