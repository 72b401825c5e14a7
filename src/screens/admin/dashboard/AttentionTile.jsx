import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import IconTile from '../../../components/common/IconTile';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette } from '../../../styles/theme';
import DashboardTile from './DashboardTile';

const AttentionTile = ({ icon, tone = 'caution', label, count, onPress }) => {
  const format = useFormatter();
  return (
    <DashboardTile onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <Stack fills>
        <AppText variant="label">{label}</AppText>
      </Stack>
      <AppText variant="title" isNumeric>
        {format.toNumber(count)}
      </AppText>
      <Icon name="chevron-right" color={palette.faint} />
    </DashboardTile>
  );
};

const styles = StyleSheet.create({
  tile: { flexDirection: 'row' },
});

export default AttentionTile;
