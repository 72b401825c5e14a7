import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import ListRow from '../../../components/common/ListRow';
import Row from '../../../components/common/Row';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useDownload } from '../../../hooks/useDownload';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette } from '../../../styles/theme';
import { joinText } from '../../../utils/joinText';

const CycleFilesCard = ({ files }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const download = useDownload();
  const askConfirmation = useConfirmation();

  const confirmTestCopy = url =>
    askConfirmation({
      title: t('billing.testCopy'),
      message: t('billing.testCopyMessage'),
      confirmLabel: t('common.continue'),
      onConfirm: () => download({ url, params: { testCopy: true } }),
    });

  const describeFile = file =>
    file.format === 'csv'
      ? { title: t('billing.csvFile'), subtitle: t('billing.csvFileHint') }
      : {
          title: t('billing.claimFile', { name: file.payerName }),
          subtitle: joinText(
            t('billing.claims', { count: file.claimCount }),
            format.toMoney(file.amountCents),
          ),
        };

  const renderFile = file => {
    const description = describeFile(file);
    const url = `/billing-files/${file.id}`;
    return (
      <ListRow
        key={file.id}
        isPlain
        {...description}
        action={
          <Row gap="none">
            {file.format === '837p' && (
              <IconButton
                icon="flask-outline"
                label={t('billing.testCopy')}
                onPress={() => confirmTestCopy(url)}
              />
            )}
            <IconButton
              icon="tray-arrow-down"
              color={palette.brand}
              label={t('billing.download', { name: description.title })}
              onPress={() => download({ url })}
            />
          </Row>
        }
      />
    );
  };

  return (
    <Card title={t('billing.files')} icon="file-export-outline" tone="good">
      {files.map(renderFile)}
    </Card>
  );
};

export default CycleFilesCard;
