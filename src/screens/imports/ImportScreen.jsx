import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import ConfirmImportBar from './components/ConfirmImportBar';
import ImportGuide from './components/ImportGuide';
import ImportPreview from './components/ImportPreview';
import ImportProgress from './components/ImportProgress';
import ImportResult from './components/ImportResult';
import { useRosterImport } from './useRosterImport';

const kindsByScreen = { ImportClients: 'clients', ImportStaff: 'staff' };

const ImportScreen = ({ route }) => {
  const { t } = useTranslation();
  const kind = kindsByScreen[route.name];
  const rosterImport = useRosterImport(kind);
  const { upload, progress, errorMessage, result } = rosterImport;
  const title = t(`imports.${kind}.title`);

  if (result) {
    return (
      <Screen title={title}>
        <ImportResult result={result} />
      </Screen>
    );
  }

  const footer = progress ? (
    <ImportProgress progress={progress} />
  ) : (
    <>
      {Boolean(errorMessage) && (
        <View role="alert">
          <Banner tone="bad" message={errorMessage} />
        </View>
      )}
      {upload ? (
        <ConfirmImportBar
          kind={kind}
          preview={upload.preview}
          onConfirm={rosterImport.confirm}
        />
      ) : (
        <Button
          icon="tray-arrow-up"
          label={t('imports.chooseFile')}
          onPress={rosterImport.chooseFile}
        />
      )}
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {upload ? (
        <ImportPreview rosterImport={rosterImport} />
      ) : (
        <ImportGuide kind={kind} />
      )}
    </Screen>
  );
};

export default ImportScreen;
