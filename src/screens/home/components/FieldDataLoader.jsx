import { useFieldDataQuery } from '../../../api/fieldDataApi';

/** Renews the saved field data at start, and keeps it subscribed on every screen. */
const FieldDataLoader = () => {
  useFieldDataQuery();
  return null;
};

export default FieldDataLoader;
