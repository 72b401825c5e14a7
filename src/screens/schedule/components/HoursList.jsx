import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette, radii } from '../../../styles/theme';

const FIRST_ENTRY_COUNT = 6;

const HoursList = ({ title, entries }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const [showsAll, setShowsAll] = useState(false);
  const shownEntries = showsAll ? entries : entries.slice(0, FIRST_ENTRY_COUNT);

  return (
    <Stack gap="sm">
      <AppText variant="label">{title}</AppText>
      {entries.length === 0 && (
        <AppText variant="caption">{t('common.none')}</AppText>
      )}
      {shownEntries.map(({ id, name, plannedMinutes, workedMinutes }) => (
        <Stack key={id} gap="xs" accessible>
          <Row isSpread wraps>
            <AppText variant="strong">{name}</AppText>
            <AppText variant="caption" isNumeric>
              {t('schedule.workedOfPlanned', {
                planned: format.toDuration(plannedMinutes),
                worked: format.toDuration(workedMinutes),
              })}
            </AppText>
          </Row>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${Math.min(100, (100 * workedMinutes) / plannedMinutes)}%`,
                },
              ]}
            />
          </View>
        </Stack>
      ))}
      {shownEntries.length < entries.length && (
        <Button
          variant="text"
          label={t('common.seeAll')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: palette.line },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: palette.brand },
});

export default HoursList;
