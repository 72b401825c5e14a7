import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import { useDownload } from '../../../hooks/useDownload';
import { usePermission } from '../../../hooks/useProfile';
import { palette } from '../../../styles/theme';

/** The buttons that import and export the list of `kind`: clients or staff. */
const RosterActions = ({ kind, importScreen, importPermission }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const download = useDownload();
  const canImport = usePermission(importPermission);

  return (
    <Row gap="none">
      {canImport && (
        <Button
          variant="text"
          icon="tray-arrow-up"
          label={t('admin.import')}
          onPress={() => navigation.navigate(importScreen)}
        />
      )}
      <IconButton
        icon="tray-arrow-down"
        color={palette.brand}
        label={t('common.exportCsv')}
        onPress={() => download({ url: `/exports/${kind}` })}
      />
    </Row>
  );
};

export default RosterActions;
