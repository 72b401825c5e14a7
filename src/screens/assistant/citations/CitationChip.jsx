import { useTranslation } from 'react-i18next';
import Row from '../../../components/common/Row';
import Chip from '../../../components/fields/Chip';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';
import { useOpenSource } from './useCitedQuote';

const targetsByType = {
  document: { screen: 'Document', icon: 'file-document-outline' },
  form: { screen: 'Form', icon: 'form-select' },
  serviceLog: { screen: 'ServiceLog', icon: 'clipboard-text-clock-outline' },
  caseNote: { screen: 'CaseNote', icon: 'note-text-outline' },
  incident: { screen: 'Incident', icon: 'alert-outline' },
};

const CitationChip = ({ citation }) => {
  const { type, documentId, recordId, title, page, date, quote, isCurrent } =
    citation;
  const { t } = useTranslation();
  const format = useFormatter();
  const openSource = useOpenSource();
  const { screen, icon } = targetsByType[type];
  const params = { id: documentId ?? recordId, ...(page && { page }) };

  return (
    <Row>
      <Chip
        isSelected
        icon={icon}
        label={joinText(
          page && t('documents.page', { page }),
          title ?? t(`assistantTerms.sources.${type}`),
          format.toDate(date),
          isCurrent === false && t('assistant.outdated'),
        )}
        onPress={() => openSource(screen, params, quote)}
      />
    </Row>
  );
};

export default CitationChip;
