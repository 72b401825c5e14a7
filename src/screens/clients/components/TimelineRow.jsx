import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeIncidentType } from '../../../../rules/incidents';
import AppText from '../../../components/common/AppText';
import IconTile from '../../../components/common/IconTile';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Touchable from '../../../components/common/Touchable';
import RecordStatusPill from '../../../components/records/RecordStatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette, space } from '../../../styles/theme';
import { joinText } from '../../../utils/joinText';
import SeverityPill from '../../incidents/components/SeverityPill';

const recordKinds = {
  serviceLog: {
    screen: 'ServiceLog',
    appearance: { icon: 'clipboard-text-clock-outline', tone: 'notice' },
    getTitle: log => log.serviceName,
  },
  caseNote: {
    screen: 'CaseNote',
    appearance: { icon: 'note-text-outline', tone: 'brand' },
    getTitle: (note, t) => t(`caseNoteTypes.${note.type}`),
  },
  incident: {
    screen: 'Incident',
    appearance: { icon: 'alert-outline', tone: 'bad' },
    getTitle: (incident, t) =>
      t('clients.incident', { type: describeIncidentType(t, incident.type) }),
  },
};

const TimelineRow = ({ record }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const { screen, appearance, getTitle } = recordKinds[record.kind];
  return (
    <Touchable
      onPress={() => navigation.navigate(screen, { id: record.id })}
      style={styles.row}
    >
      <Stack gap="sm" style={styles.rail}>
        <IconTile size={34} {...appearance} />
        <View style={styles.line} />
      </Stack>
      <Stack gap="xs" fills>
        <Row gap="xs" wraps>
          <AppText variant="strong" style={styles.title}>
            {getTitle(record, t)}
          </AppText>
          <SeverityPill severity={record.severity} />
          <RecordStatusPill record={record} />
        </Row>
        <AppText variant="label">
          {joinText(format.toDate(record.serviceDate), record.authorName)}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {record.excerpt}
        </AppText>
      </Stack>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: palette.line },
  title: { flexGrow: 1 },
});

export default TimelineRow;
