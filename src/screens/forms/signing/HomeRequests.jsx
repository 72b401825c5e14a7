import { ANY_STAFF } from '../../../../rules/permissions';
import { usePermission } from '../../../hooks/useProfile';
import PendingRequests from './PendingRequests';
import SignedRequests from './SignedRequests';

/** For an account with the signer role, this is the whole of Home. */
const HomeRequests = () =>
  usePermission(ANY_STAFF) ? (
    <PendingRequests />
  ) : (
    <>
      <PendingRequests isAlwaysShown />
      <SignedRequests />
    </>
  );

export default HomeRequests;
