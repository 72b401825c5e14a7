import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSelectOrganization } from '../../../api/authApi';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import Stack from '../../../components/common/Stack';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { organizationConfirmed } from '../../../store/sessionSlice';

const OrganizationList = ({ organizations, currentId }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { sessions } = useServices();
  const selectOrganization = useSelectOrganization();
  const [enterOrganization] = useAction(async orgId =>
    orgId === currentId
      ? dispatch(organizationConfirmed())
      : sessions.open(await selectOrganization(orgId)),
  );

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
    </Stack>
  );
};

export default OrganizationList;
