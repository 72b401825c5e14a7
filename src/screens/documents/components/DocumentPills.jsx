import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';

/** Everything that sets `document` apart from a current, fully read one. */
const DocumentPills = ({ document }) => {
  const { t } = useTranslation();
  const { textStatus, textProblem, pages, pendingPageCount } = document;
  const readingLabel =
    pendingPageCount > 0 && pages > 1
      ? t('documents.readingPages', {
          readCount: pages - pendingPageCount,
          pageCount: pages,
        })
      : t('documents.reading');

  return (
    <>
      {textStatus === 'reading' && (
        <StatusPill
          tone="notice"
          icon="text-recognition"
          label={readingLabel}
        />
      )}
      {textProblem && (
        <StatusPill
          tone={textProblem === 'no_text' ? 'neutral' : 'caution'}
          icon={textProblem === 'locked' ? 'lock-outline' : 'alert-outline'}
          label={t(`documents.problems.${textProblem}`)}
        />
      )}
      {document.restricted && (
        <StatusPill
          tone="brand"
          icon="eye-off-outline"
          label={t('documents.restricted')}
        />
      )}
      {document.replaced && (
        <StatusPill
          tone="caution"
          icon="history"
          label={t('documents.replaced')}
        />
      )}
      {document.voidedAt && (
        <StatusPill
          tone="bad"
          icon="cancel"
          label={t('terms.statuses.voided')}
        />
      )}
    </>
  );
};

export default DocumentPills;
