import { Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSlotEntries } from '../../hooks/useSlotEntries';
import BackgroundFailure from './BackgroundFailure';
import SectionFailure from './SectionFailure';

/**
 * Renders each area's `component` for the slot `name`, with `props`. One that
 * throws leaves the others, and the screen around them, working.
 */
const Slot = ({ name, ...props }) =>
  useSlotEntries(name).map(({ key, component: Component }) => (
    <ErrorBoundary
      key={key}
      FallbackComponent={
        name === 'background' ? BackgroundFailure : SectionFailure
      }
    >
      <Suspense>
        <Component {...props} />
      </Suspense>
    </ErrorBoundary>
  ));

export default Slot;
