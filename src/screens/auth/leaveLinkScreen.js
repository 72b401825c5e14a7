/** Replaces the screen of a mailed link with Home, or with sign-in. */
export const leaveLinkScreen = navigation =>
  navigation.replace(navigation.getState().routeNames[0]);
