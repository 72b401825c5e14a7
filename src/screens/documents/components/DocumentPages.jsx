import { useState } from 'react';
import QueryState from '../../../components/common/QueryState';
import { useDevice } from '../../../device/useDevice';
import { useUncachedQuery } from '../../../hooks/useUncachedQuery';
import UnviewableState from './UnviewableState';

const DocumentPages = ({ documentId, initialPage, onPageChange }) => {
  const { PdfView } = useDevice();
  const query = useUncachedQuery(`/documents/${documentId}/pdf`, 'arraybuffer');
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return <UnviewableState problem="damaged" />;
  }
  return (
    <QueryState query={query}>
      {bytes => (
        <PdfView
          bytes={bytes}
          page={initialPage}
          onPageChange={onPageChange}
          onError={() => setHasFailed(true)}
        />
      )}
    </QueryState>
  );
};

export default DocumentPages;
