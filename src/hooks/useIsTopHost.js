import uniqueId from 'lodash/uniqueId';
import { useLayoutEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { hostMounted, hostUnmounted } from '../store/overlaySlice';

/** Registers a host of `overlay`, and returns whether it is the one on top. */
export function useIsTopHost(overlay) {
  const dispatch = useDispatch();
  // Ids follow render order, in which a modal comes after what it covers.
  const [hostId] = useState(() => Number(uniqueId()));
  useLayoutEffect(() => {
    dispatch(hostMounted({ overlay, hostId }));
    return () => dispatch(hostUnmounted({ overlay, hostId }));
  }, [dispatch, overlay, hostId]);
  return useSelector(state => Math.max(...state.overlay[overlay]) === hostId);
}
