import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import { getEntryTitle } from '../describeEntry';

const DiscardWarning = ({ dependentEntries }) => {
  const { t } = useTranslation();
  const titles = new Set(
    dependentEntries.map(entry => getEntryTitle(entry, t)),
  );
  return (
    <Banner
      tone="caution"
      title={t('queue.discardTitle')}
      message={t('queue.discardMessage')}
    >
      {titles.size > 0 && (
        <AppText variant="strong">
          {t('queue.discardDependents', { titles: [...titles].join(', ') })}
        </AppText>
      )}
    </Banner>
  );
};

export default DiscardWarning;
