import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Meter from '../../../components/common/Meter';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette } from '../../../styles/theme';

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
          <Meter
            fraction={workedMinutes / Math.max(plannedMinutes, 1)}
            color={palette.brand}
          />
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

export default HoursList;
