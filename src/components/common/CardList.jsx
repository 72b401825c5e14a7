import AppText from './AppText';
import QueryState from './QueryState';

/** The rows of a card. `items` is undefined until `query` or the device has them. */
const CardList = ({ query, items, emptyText, renderItem }) => (
  <QueryState query={{ ...query, data: items }}>
    {() =>
      items.length > 0 ? (
        items.map(renderItem)
      ) : (
        <AppText tone="neutral">{emptyText}</AppText>
      )
    }
  </QueryState>
);

export default CardList;
