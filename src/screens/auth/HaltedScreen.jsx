import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import EntryStage from '../../components/common/EntryStage';
import { useServices } from '../../hooks/useServices';

/** `status` is `storageFailed` or `openElsewhere`. */
const HaltedScreen = ({ status }) => {
  const { t } = useTranslation();
  const { resume } = useServices();
  return (
    <EntryStage
      title={t(`auth.${status}.title`)}
      message={t(`auth.${status}.message`)}
    >
      <Button label={t(`auth.${status}.action`)} onPress={resume} />
    </EntryStage>
  );
};

export default HaltedScreen;
