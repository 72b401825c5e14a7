import { useTranslation } from 'react-i18next';
import { useSignatureRequestPages } from '../../../api/formsApi';
import Button from '../../../components/common/Button';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import Section from '../../../components/common/Section';
import ExportPdfButton from '../../../components/records/ExportPdfButton';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';

const SignedRequests = () => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { data, hasMore, loadMore } = useSignatureRequestPages({
    signed: true,
  });
  if (!data?.items.length) {
    return null;
  }

  return (
    <Section title={t('signatureRequests.signed')}>
      {data.items.map(({ id, title, clientName, signedAt, completedAt }) => (
        <ListRow
          key={id}
          leading={<IconTile icon="file-check-outline" tone="good" />}
          title={title}
          subtitle={joinText(
            clientName,
            format.toDate(signedAt),
            !completedAt && t('signatureRequests.awaitsOthers'),
          )}
          action={
            completedAt && (
              <ExportPdfButton url={`/signature-requests/${id}/pdf`} />
            )
          }
        />
      ))}
      {hasMore && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={loadMore}
        />
      )}
    </Section>
  );
};

export default SignedRequests;
