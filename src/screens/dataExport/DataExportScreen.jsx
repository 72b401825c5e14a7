import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { canExportAllData } from '../../../rules/dataExport';
import { useCreateExportLink } from '../../api/dataExportApi';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import { useProfile } from '../../hooks/useProfile';

const contentRows = [
  { name: 'records', icon: 'text-box-multiple-outline' },
  { name: 'files', icon: 'folder-outline' },
  { name: 'omitted', icon: 'eye-off-outline', tone: 'neutral' },
];

const DataExportScreen = () => {
  const { t } = useTranslation();
  const canExport = canExportAllData(useProfile().user);
  const createExportLink = useCreateExportLink();
  const [hasStarted, setHasStarted] = useState(false);

  const startDownload = async () => {
    const { url } = await createExportLink();
    await Linking.openURL(url);
    setHasStarted(true);
  };

  return (
    <Screen
      title={t('dataExport.title')}
      footer={
        <Button
          icon="download"
          label={t('dataExport.download')}
          disabled={!canExport}
          onPress={startDownload}
        />
      }
    >
      {!canExport && <Banner message={t('dataExport.needsFullAccess')} />}
      {hasStarted && (
        <Banner
          tone="good"
          title={t('dataExport.started')}
          message={t('dataExport.startedHint')}
        />
      )}
      <Card title={t('dataExport.contentsTitle')}>
        {contentRows.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            isPlain
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`dataExport.contents.${name}.title`)}
            subtitle={t(`dataExport.contents.${name}.hint`)}
          />
        ))}
      </Card>
      <Banner
        tone="caution"
        title={t('dataExport.unencrypted')}
        message={t('dataExport.unencryptedHint')}
      />
    </Screen>
  );
};

export default DataExportScreen;
