import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { invalidateServerData } from '../../api/api';
import { useAssistantStatusQuery } from '../../api/assistantApi';
import { useWorkspace } from '../../hooks/useWorkspace';

/** True once the server has said that it has no model. */
export const useLacksModel = () =>
  useAssistantStatusQuery().data?.hasModel === false;

/**
 * Returns `{ send, cancel, isRunning }` for a POST to `url`. It has no timeout:
 * the user cancels it, or leaves the screen, and the server then stops the model.
 */
export function useAssistantRequest(url) {
  const { http } = useWorkspace();
  const dispatch = useDispatch();
  const [controller, setController] = useState(null);
  useEffect(() => () => controller?.abort(), [controller]);

  async function send(data) {
    const newController = new AbortController();
    setController(newController);
    try {
      const { signal } = newController;
      const response = await http.request({
        method: 'POST',
        url,
        data,
        timeout: 0,
        signal,
      });
      return response.data;
    } finally {
      // A cancelled or failed request may have been saved too.
      dispatch(invalidateServerData());
      setController(null);
    }
  }

  return {
    send,
    cancel: () => controller?.abort(),
    isRunning: controller !== null,
  };
}
