import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVisitExceptionPages } from '../../api/evvApi';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import SplitView from '../../components/common/SplitView';
import { useSearchText } from '../../hooks/useSearchText';
import { useSelection } from '../../hooks/useSelection';
import CorrectionSheet from '../shifts/components/CorrectionSheet';
import VisitReviewSheet from '../shifts/components/VisitReviewSheet';
import ShiftDetail from '../shifts/ShiftDetail';
import ExceptionFilters from './components/ExceptionFilters';
import ExceptionRow from './components/ExceptionRow';

const fixSheets = {
  review: VisitReviewSheet,
  correct: CorrectionSheet,
  setEnd: CorrectionSheet,
};

const VisitExceptionsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const selection = useSelection('Shift');
  const search = useSearchText();
  const [kind, setKind] = useState(null);
  const [openFix, setOpenFix] = useState(null);
  const query = useVisitExceptionPages({
    kind: kind ?? undefined,
    q: search.q,
  });
  const FixSheet = fixSheets[openFix?.name];

  const startFix = (shift, name) => {
    if (name in fixSheets) {
      setOpenFix({ shift, name });
    } else if (name === 'openVisit') {
      selection.select(shift.id);
    } else {
      const id = name === 'openTransfer' ? shift.rejectedLogId : shift.logId;
      navigation.navigate('ServiceLog', { id });
    }
  };

  return (
    <SplitView
      selection={selection}
      DetailComponent={ShiftDetail}
      icon="flag-outline"
    >
      <Screen
        title={t('visitExceptions.title')}
        scrolls={false}
        footer={
          <Button
            variant="secondary"
            icon="clock-plus-outline"
            label={t('visitEntry.title')}
            onPress={() => navigation.navigate('EnterVisit')}
          />
        }
      >
        <PagedList
          query={query}
          isFiltered={Boolean(kind || search.q)}
          header={
            <ExceptionFilters
              search={search}
              counts={query.data?.counts}
              kind={kind}
              onKindChange={setKind}
            />
          }
          empty={
            <EmptyState
              icon="check-all"
              tone="good"
              title={t('visitExceptions.emptyTitle')}
              message={t('visitExceptions.emptyMessage')}
            />
          }
          renderItem={shift => (
            <ExceptionRow
              shift={shift}
              kind={kind ?? shift.kinds[0]}
              isSelected={shift.id === selection.selectedId}
              onPress={() => selection.select(shift.id)}
              onFix={name => startFix(shift, name)}
            />
          )}
        />
        {FixSheet && (
          <FixSheet shift={openFix.shift} onClose={() => setOpenFix(null)} />
        )}
      </Screen>
    </SplitView>
  );
};

export default VisitExceptionsScreen;
