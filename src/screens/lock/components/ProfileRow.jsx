import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';

const ProfileRow = ({ profile: { user, organization }, onPress }) => (
  <ListRow
    leading={<Monogram name={user.displayName} />}
    title={user.displayName}
    subtitle={organization.name}
    onPress={onPress}
  />
);

export default ProfileRow;
