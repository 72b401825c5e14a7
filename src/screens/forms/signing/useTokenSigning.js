import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { invalidateServerData } from '../../../api/api';
import { useServices } from '../../../hooks/useServices';
import { useSigning } from './useSigning';

/** `useSigning` inside the app. It uses the token of `getToken()`, never the session. */
export function useTokenSigning(getToken, initialInput) {
  const { publicHttp } = useServices();
  const dispatch = useDispatch();

  const sendRequest = useCallback(
    async ({ path, ...request }) => {
      const url = `/signing/${await getToken()}${path}`;
      const headers = request.data && {
        'Accept-Language': request.data.language,
      };
      const { data } = await publicHttp.request({ ...request, url, headers });
      dispatch(invalidateServerData());
      return data;
    },
    [getToken, publicHttp, dispatch],
  );
  return useSigning(sendRequest, initialInput);
}
