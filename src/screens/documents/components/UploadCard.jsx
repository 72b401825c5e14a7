import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import CheckboxField from '../../../components/fields/CheckboxField';
import { useDevice } from '../../../device/useDevice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePermission } from '../../../hooks/useProfile';
import { UPLOAD_MEGABYTES, useUpload } from '../useUpload';
import UploadProgress from './UploadProgress';

const UploadCard = ({ client }) => {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const isOnline = useIsOnline();
  const canManage = usePermission('document-manage');
  const [restricted, setRestricted] = useState(false);
  const { upload, uploadFile } = useUpload(client.id);

  if (upload) {
    return <UploadProgress upload={upload} />;
  }

  const createPickHandler = pickFile => async () => {
    const file = await pickFile();
    if (file) {
      await uploadFile(file, { restricted });
    }
  };

  return (
    <Card title={t('documents.add')}>
      <AppText variant="caption">
        {isOnline
          ? t('documents.addHint', { megabytes: UPLOAD_MEGABYTES })
          : t('documents.offlineHint')}
      </AppText>
      <ButtonRow>
        <Button
          icon="file-upload-outline"
          label={t('documents.chooseFile')}
          disabled={!isOnline}
          onPress={createPickHandler(() => pickers.pickFile('document'))}
        />
        <ButtonRow>
          <Button
            variant="secondary"
            icon="image-outline"
            label={t('documents.photos')}
            disabled={!isOnline}
            onPress={createPickHandler(pickers.pickPhoto)}
          />
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t('documents.camera')}
            disabled={!isOnline}
            onPress={createPickHandler(pickers.takePhoto)}
          />
        </ButtonRow>
      </ButtonRow>
      {canManage && (
        <CheckboxField
          label={t('documents.restrictUpload')}
          value={restricted}
          onChange={setRestricted}
        />
      )}
    </Card>
  );
};

export default UploadCard;
