import QueryState from './QueryState';
import Screen from './Screen';

/** Renders `children(query.data)`, a whole screen, or a frame until it has loaded. */
const QueryScreen = ({ title, query, children }) =>
  query.data ? (
    children(query.data)
  ) : (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );

export default QueryScreen;
