import { useTranslation } from 'react-i18next';
import { describeSource } from '../../../../rules/citations';
import Row from '../../../components/common/Row';
import Chip from '../../../components/fields/Chip';
import { useLocale } from '../../../hooks/useLocale';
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
  const { type, documentId, recordId, page, quote, isCurrent } = citation;
  const { t } = useTranslation();
  const locale = useLocale();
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
          ...describeSource(locale, citation),
          isCurrent === false && t('assistant.outdated'),
        )}
        onPress={() => openSource(screen, params, quote)}
      />
    </Row>
  );
};

export default CitationChip;
