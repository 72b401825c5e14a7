import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { reflowText } from '../../../../rules/reflowText';
import { useDocumentQuery } from '../../../api/documentsApi';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import IconText from '../../../components/common/IconText';
import QueryState from '../../../components/common/QueryState';
import { sizes, space } from '../../../styles/theme';

/** A page's extracted text, which a screen reader can read and a phone can reflow. */
const DocumentText = ({ document, page, onPageChange }) => {
  const { t } = useTranslation();
  const query = useDocumentQuery({ id: document.id });
  const pager = (
    <>
      <IconButton
        icon="chevron-left"
        label={t('common.previous')}
        disabled={page <= 1}
        onPress={() => onPageChange(page - 1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('common.next')}
        disabled={page >= document.pages}
        onPress={() => onPageChange(page + 1)}
      />
    </>
  );

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <IconText icon="information-outline" text={t('documents.textHint')} />
      <Card
        title={t('documents.page', { page })}
        action={document.pages > 1 && pager}
      >
        <QueryState query={query}>
          {({ extractedText }) => (
            <AppText selectable>
              {reflowText(extractedText.split('\f')[page - 1]) ||
                t('documents.problems.no_text')}
            </AppText>
          )}
        </QueryState>
      </Card>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.narrowContent,
    alignSelf: 'center',
    gap: space.md,
    padding: space.lg,
  },
});

export default DocumentText;
