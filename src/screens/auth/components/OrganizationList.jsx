import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSelectOrganization } from '../../../api/authApi';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import Stack from '../../../components/common/Stack';
import { useAction } from '../../../hooks/useAction';
import { organizationConfirmed } from '../../../store/sessionSlice';
import { useSessionStart } from '../useSessionStart';
import SignInCodeSheet from './SignInCodeSheet';

/** `confirmLeaving()` resolves to false to stay in the current organization. */
const OrganizationList = ({
  organizations,
  currentId,
  confirmLeaving = () => true,
}) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { startSession, challenge } = useSessionStart();
  const selectOrganization = useSelectOrganization();
  const [enterOrganization] = useAction(async orgId => {
    if (orgId === currentId) {
      dispatch(organizationConfirmed());
    } else if (await confirmLeaving()) {
      await startSession(() => selectOrganization(orgId));
    }
  });

  return (
    <Stack gap="sm">
      {organizations.map(({ id, name, role }) => (
        <ListRow
          key={id}
          leading={<IconTile icon="office-building-outline" />}
          title={name}
          subtitle={t(`terms.roles.${role}`)}
          onPress={() => enterOrganization(id)}
        />
      ))}
      {challenge && <SignInCodeSheet {...challenge} />}
    </Stack>
  );
};

export default OrganizationList;
