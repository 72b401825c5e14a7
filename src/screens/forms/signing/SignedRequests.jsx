import { useTranslation } from 'react-i18next';
import { useSignatureRequestPages } from '../../../api/formsApi';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import LoadMoreButton from '../../../components/common/LoadMoreButton';
import Section from '../../../components/common/Section';
import ExportPdfButton from '../../../components/records/ExportPdfButton';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';

const SignedRequests = () => {
  const { t } = useTranslation();
  const format = useFormatter();
  const query = useSignatureRequestPages({ signed: true });
  if (!query.data?.items.length) {
    return null;
  }

  return (
    <Section title={t('signatureRequests.signed')}>
      {query.data.items.map(
        ({ id, title, clientName, signedAt, completedAt }) => (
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
        ),
      )}
      <LoadMoreButton query={query} />
    </Section>
  );
};

export default SignedRequests;
