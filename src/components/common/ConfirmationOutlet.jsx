import { useIsTopHost } from '../../hooks/useIsTopHost';
import { ConfirmationOutletContext } from '../../hooks/useConfirmation';

/** Renders `children`, the open question, if no modal covers this outlet. */
const ConfirmationOutlet = ({ children }) =>
  useIsTopHost('confirmation') && (
    // The question's own sheet must not mount another outlet.
    <ConfirmationOutletContext.Provider value={null}>
      {children}
    </ConfirmationOutletContext.Provider>
  );

export default ConfirmationOutlet;
