import { useTranslation } from 'react-i18next';
import { useInvitationQuery } from '../../api/authApi';
import Button from '../../components/common/Button';
import EntryStage from '../../components/common/EntryStage';
import QueryState from '../../components/common/QueryState';
import InvitationForm from './components/InvitationForm';
import { leaveLinkScreen } from './leaveLinkScreen';

const InvitationScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { token } = route.params;
  const query = useInvitationQuery(token);
  const leave = () => leaveLinkScreen(navigation);

  return (
    <EntryStage
      title={query.data && t('auth.invitationTitle', query.data)}
      message={query.data?.email}
    >
      <QueryState query={query}>
        {invitation => <InvitationForm token={token} invitation={invitation} />}
      </QueryState>
      {query.error && (
        <Button variant="text" label={t('auth.openKithline')} onPress={leave} />
      )}
    </EntryStage>
  );
};

export default InvitationScreen;
