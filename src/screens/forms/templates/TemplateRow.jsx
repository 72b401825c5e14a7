import { useTranslation } from 'react-i18next';
import { localizeWording } from '../../../../rules/forms';
import { languageNames } from '../../../../rules/languages';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import StatusPill from '../../../components/common/StatusPill';
import { joinText } from '../../../utils/joinText';
import { templateType } from '../recordTypes';

const TemplateRow = ({ template, ...rowProps }) => {
  const { t, i18n } = useTranslation();
  return (
    <ListRow
      leading={
        <IconTile
          icon={templateType.icon}
          tone={template.active ? 'brand' : 'neutral'}
        />
      }
      title={localizeWording(template, i18n.language).name}
      subtitle={joinText(
        ...template.languages.map(language => languageNames[language]),
      )}
      {...rowProps}
    >
      {!template.active && (
        <StatusPill icon="archive-outline" label={t('templates.retired')} />
      )}
    </ListRow>
  );
};

export default TemplateRow;
