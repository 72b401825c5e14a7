import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';
import { describeClientDates, describeMissingDetails } from './describeClient';

const RosterRow = ({ client, ...rowProps }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { missingDetails, isAssigned, dischargedOn } = client;
  const isIncomplete = missingDetails.length > 0;

  return (
    <ListRow
      {...rowProps}
      leading={<Monogram name={client.displayName} />}
      title={client.displayName}
      subtitle={joinText(
        describeClientDates(t, format, client),
        ...client.programCodes,
      )}
    >
      {!dischargedOn && (isIncomplete || !isAssigned) && (
        <>
          {isIncomplete && (
            <StatusPill
              tone="caution"
              icon="alert-outline"
              label={t('admin.clients.missing', {
                details: describeMissingDetails(t, missingDetails),
              })}
            />
          )}
          {!isAssigned && (
            <StatusPill
              tone="notice"
              icon="account-question-outline"
              label={t('admin.clients.views.unassigned')}
            />
          )}
        </>
      )}
    </ListRow>
  );
};

export default RosterRow;
