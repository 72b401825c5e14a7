import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePictureScheduleQuery } from '../../../api/scheduleApi';
import AppText from '../../../components/common/AppText';
import EmptyState from '../../../components/common/EmptyState';
import QueryState from '../../../components/common/QueryState';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import { useToday } from '../../../hooks/useNow';
import DateBar from '../components/DateBar';
import DownloadButton from '../components/DownloadButton';
import PictureCard from './PictureCard';

const PictureScheduleScreen = ({ clientId, date: initialDate }) => {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(initialDate ?? today);
  const query = usePictureScheduleQuery({ clientId, date });

  const renderDay = ({ language, title, day, emptyText, items }) => (
    <Stack lang={language} accessibilityLanguage={language}>
      <Stack gap="none">
        <AppText role="heading" aria-level={2} variant="display">
          {title}
        </AppText>
        <AppText variant="title" tone="neutral">
          {day}
        </AppText>
      </Stack>
      {items.map(item => (
        <PictureCard key={item.id} item={item} language={language} />
      ))}
      {items.length === 0 && (
        <EmptyState icon="white-balance-sunny" title={emptyText} />
      )}
    </Stack>
  );

  return (
    <Screen
      title={t('schedule.pictureSchedule')}
      subtitle={query.data?.clientName}
      toolbar={<DateBar date={date} stepDays={1} onChange={setDate} />}
      footer={
        <DownloadButton
          label={t('schedule.downloadPdf')}
          url={`/clients/${clientId}/picture-schedule.pdf`}
          params={{ date }}
        />
      }
    >
      <QueryState query={query}>{renderDay}</QueryState>
    </Screen>
  );
};

export default PictureScheduleScreen;
