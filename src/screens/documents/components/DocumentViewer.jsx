import clamp from 'lodash/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { palette, space } from '../../../styles/theme';
import DocumentPages from './DocumentPages';
import DocumentPills from './DocumentPills';
import DocumentText from './DocumentText';
import UnviewableState from './UnviewableState';

const DocumentViewer = ({ document, initialPage }) => {
  const { t } = useTranslation();
  const [openingPage, setOpeningPage] = useState(
    clamp(initialPage, 1, document.pages ?? 1),
  );
  const [page, setPage] = useState(openingPage);
  const [showsText, setShowsText] = useState(false);

  if (['locked', 'damaged'].includes(document.textProblem)) {
    return <UnviewableState problem={document.textProblem} />;
  }

  const toggleText = () => {
    setShowsText(!showsText);
    setOpeningPage(page);
  };

  return (
    <>
      <Stack fills>
        {showsText ? (
          <DocumentText
            document={document}
            page={page}
            onPageChange={setPage}
          />
        ) : (
          <DocumentPages
            key={document.renditionPath}
            documentId={document.id}
            initialPage={openingPage}
            onPageChange={pageNumber => setPage(pageNumber)}
          />
        )}
      </Stack>
      <Row isSpread wraps style={styles.bar}>
        <Row wraps style={styles.status}>
          {!showsText && document.pages > 0 && (
            <AppText variant="label" isNumeric aria-live="polite">
              {t('documents.pageOf', { page, pageCount: document.pages })}
            </AppText>
          )}
          <DocumentPills document={document} />
        </Row>
        {document.textStatus === 'ready' &&
          document.textProblem !== 'no_text' && (
            <Button
              variant="text"
              icon={showsText ? 'file-outline' : 'text'}
              label={t(
                showsText ? 'documents.showPages' : 'documents.showText',
              )}
              onPress={toggleText}
            />
          )}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  status: { flexShrink: 1 },
});

export default DocumentViewer;
