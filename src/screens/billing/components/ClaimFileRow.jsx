import { useTranslation } from 'react-i18next';
import { useReplaceClaimFile } from '../../../api/billingApi';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Chip from '../../../components/fields/Chip';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useDownload } from '../../../hooks/useDownload';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNotifier } from '../../../hooks/useNotifier';
import { joinLines, joinText } from '../../../utils/joinText';
import FileRow from './FileRow';

const ClaimFileRow = ({ file, cycle }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const download = useDownload();
  const askConfirmation = useConfirmation();
  const replaceClaimFile = useReplaceClaimFile();
  const { notifySuccess } = useNotifier();

  const confirmTestCopy = () =>
    askConfirmation({
      title: t('billing.testCopy'),
      message: t('billing.testCopyMessage'),
      confirmLabel: t('common.continue'),
      onConfirm: () =>
        download({
          url: `/billing-files/${file.id}`,
          params: { testCopy: true },
        }),
    });

  const confirmReplacement = () =>
    askConfirmation({
      title: t('billing.replaceFile.title'),
      message: joinLines(
        t('billing.replaceFile.message', { name: file.payerName }),
        cycle.adjustmentCount > 0 && t('billing.replaceFile.adjustments'),
      ),
      reasonLabel: t('billing.replaceFile.reason'),
      confirmLabel: t('billing.replaceFile.confirm'),
      async onConfirm({ reason }) {
        await replaceClaimFile({ id: file.id, reason });
        notifySuccess(t('billing.replaceFile.done'));
      },
    });

  return (
    <Stack gap="xs">
      <FileRow
        file={file}
        title={t('billing.claimFile', { name: file.payerName })}
        subtitle={joinText(
          t('billing.claims', { count: file.claimCount }),
          format.toMoney(file.amountCents),
        )}
      />
      {!file.replacedAt && (
        <Row wraps>
          <Chip
            icon="flask-outline"
            label={t('billing.testCopy')}
            onPress={confirmTestCopy}
          />
          <Chip
            icon="file-replace-outline"
            label={t('billing.replaceFile.label')}
            onPress={confirmReplacement}
          />
        </Row>
      )}
    </Stack>
  );
};

export default ClaimFileRow;
