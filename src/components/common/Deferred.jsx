import { useDeferredValue } from 'react';
import LoadingState from './LoadingState';

/** Mounts `children` after the first frame. It is for content that starts out of view. */
const Deferred = ({ fallback = <LoadingState />, children }) =>
  useDeferredValue(true, false) ? children : fallback;

export default Deferred;
