import { createNavigationContainerRef } from '@react-navigation/native';

/** Reaches the focused stack from outside of it, as the sidebar must. */
export const navigationRef = createNavigationContainerRef();
