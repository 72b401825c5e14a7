import noop from 'lodash/noop';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import LoadingState from '../src/components/common/LoadingState';
import { palette } from '../src/styles/theme';
import { writeTemporaryFile } from './temporaryFiles';

const FIT_WIDTH = 0;

const renderLoadingState = () => <LoadingState />;

// Given a data URL, react-native-pdf writes a cache file that it never deletes.
const PdfView = ({ bytes, page = 1, onPageChange, onError }) => {
  const [uri, setUri] = useState(null);
  const reportError = useEffectEvent(error => onError(error));

  useEffect(() => {
    const pendingFile = writeTemporaryFile('document.pdf', bytes);
    let isCurrent = true;
    pendingFile.then(
      file => isCurrent && setUri(file.uri),
      error => reportError(error),
    );
    return () => {
      isCurrent = false;
      setUri(null);
      pendingFile.then(file => file.remove(), noop);
    };
  }, [bytes]);

  return uri ? (
    <Pdf
      source={{ uri }}
      page={page}
      fitPolicy={FIT_WIDTH}
      renderActivityIndicator={renderLoadingState}
      onPageChanged={onPageChange}
      onError={onError}
      style={styles.viewer}
    />
  ) : (
    <LoadingState />
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: palette.line },
});

export default PdfView;
