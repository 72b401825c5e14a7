import { lazy, Suspense } from 'react';
import LoadingState from '../../src/components/common/LoadingState';

/** Like `lazy`, with its own boundary, so that the screen around it stays. */
export function loadLazily(importComponent) {
  const Component = lazy(importComponent);
  return props => (
    <Suspense fallback={<LoadingState />}>
      <Component {...props} />
    </Suspense>
  );
}
