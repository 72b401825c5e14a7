import { Suspense } from 'react';
import { useSlotEntries } from '../../hooks/useSlotEntries';

/** Renders each area's `component` for the slot `name`, with `props`. */
const Slot = ({ name, ...props }) =>
  useSlotEntries(name).map(({ key, component: Component }) => (
    <Suspense key={key}>
      <Component {...props} />
    </Suspense>
  ));

export default Slot;
