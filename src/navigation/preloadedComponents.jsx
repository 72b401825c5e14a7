import { lazy, useState } from 'react';

const loaders = [];

/**
 * Like `lazy`, for what the field needs but Home doesn't. `preloadComponents`
 * loads it after the first screen, and from then on it renders without suspending.
 */
export function lazyWithPreload(importComponent) {
  let LatestComponent = lazy(importComponent);
  loaders.push(async () => {
    LatestComponent = (await importComponent()).default;
  });
  return function PreloadedComponent(props) {
    // A change of component type would discard the state of what is on screen.
    const [Component] = useState(() => LatestComponent);
    return <Component {...props} />;
  };
}

/** A failure here shows only if the component is then opened. */
export const preloadComponents = () =>
  Promise.allSettled(loaders.map(load => load()));
