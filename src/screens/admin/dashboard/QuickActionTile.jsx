import AppText from '../../../components/common/AppText';
import IconTile from '../../../components/common/IconTile';
import DashboardTile from './DashboardTile';

const QuickActionTile = ({ icon, label, onPress }) => (
  <DashboardTile aria-label={label} onPress={onPress}>
    <IconTile icon={icon} />
    <AppText variant="label" isCentered>
      {label}
    </AppText>
  </DashboardTile>
);

export default QuickActionTile;
