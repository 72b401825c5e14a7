import { useFieldDataSubscription } from '../../../api/fieldDataApi';

/** Renews the saved field data at start, and keeps it subscribed on every screen. */
const FieldDataLoader = () => {
  useFieldDataSubscription();
  return null;
};

export default FieldDataLoader;
