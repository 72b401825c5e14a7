import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import { joinText } from '../../../utils/joinText';

/** Points out the numbers and names that the model wrote and wasn't given. */
const UnsupportedDetails = ({ details }) => {
  const { t } = useTranslation();
  return (
    details.length > 0 && (
      <Banner
        tone="caution"
        title={t('assistant.checkTitle', { details: joinText(...details) })}
        message={t('assistant.checkMessage')}
      />
    )
  );
};

export default UnsupportedDetails;
