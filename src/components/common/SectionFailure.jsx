import { useTranslation } from 'react-i18next';
import Banner from './Banner';
import RetryRenderButton from './RetryRenderButton';
import Row from './Row';

const SectionFailure = () => {
  const { t } = useTranslation();
  return (
    <Banner
      tone="bad"
      title={t('errors.screenFailed')}
      message={t('errors.screenFailedHint')}
    >
      <Row>
        <RetryRenderButton />
      </Row>
    </Banner>
  );
};

export default SectionFailure;
