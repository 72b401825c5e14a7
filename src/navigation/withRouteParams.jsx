/** Makes a screen of a component that takes the route's params as its props. */
export const withRouteParams =
  Component =>
  ({ route }) => <Component {...route.params} />;
