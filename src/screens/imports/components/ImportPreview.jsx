import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import SelectField from '../../../components/fields/SelectField';
import { joinText } from '../../../utils/joinText';
import ChangeRow from './ChangeRow';
import ColumnMatchingCard from './ColumnMatchingCard';
import ImportCounts from './ImportCounts';
import PreviewListCard from './PreviewListCard';

const ImportPreview = ({ rosterImport }) => {
  const { t } = useTranslation();
  const { file, preview } = rosterImport.upload;
  const isBusy = rosterImport.progress !== null;

  return (
    <>
      <Card title={file.name} icon="file-table-outline">
        <ImportCounts counts={preview} />
        <AppText variant="caption">{t('imports.previewHint')}</AppText>
        {preview.sheets.length > 1 && (
          <SelectField
            label={t('imports.sheet')}
            options={preview.sheets.map(name => ({ value: name, label: name }))}
            disabled={isBusy}
            value={preview.sheet}
            onChange={rosterImport.chooseSheet}
          />
        )}
        <Button
          variant="secondary"
          label={t('imports.chooseAnother')}
          disabled={isBusy}
          onPress={rosterImport.chooseFile}
        />
      </Card>
      <PreviewListCard
        title={t('imports.problems', { count: preview.problemCount })}
        icon="alert-circle-outline"
        tone="bad"
        items={preview.problems}
        totalCount={preview.problemCount}
        renderItem={({ row, column, message }, index) => (
          <ListRow
            key={index}
            isPlain
            title={joinText(t('imports.row', { row }), column)}
            subtitle={message}
          />
        )}
      />
      <ColumnMatchingCard
        preview={preview}
        disabled={isBusy}
        onMatch={rosterImport.matchColumn}
      />
      <PreviewListCard
        title={t('imports.changes')}
        icon="account-multiple-check-outline"
        tone="good"
        items={preview.changes}
        totalCount={preview.created + preview.updated}
        renderItem={change => <ChangeRow key={change.row} change={change} />}
      />
    </>
  );
};

export default ImportPreview;
