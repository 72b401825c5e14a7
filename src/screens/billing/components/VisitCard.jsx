import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import IconText from '../../../components/common/IconText';
import ListRow from '../../../components/common/ListRow';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinLines, joinText } from '../../../utils/joinText';
import Amount from './Amount';
import HoldNotice from './HoldNotice';
import ReleaseNotice from './ReleaseNotice';

const VisitCard = ({ visit, isBilled }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();

  const describeLine = line =>
    joinText(
      visit.lines.length > 1 && format.toMonthDay(line.serviceDate),
      `${line.procedureCode} ${line.modifiers}`.trim(),
      `${line.units} × ${format.toMoney(line.rateCents)}`,
    );

  return (
    <Card>
      <ListRow
        isPlain
        title={visit.clientName}
        subtitle={joinLines(
          joinText(
            format.toMonthDay(visit.serviceDate),
            format.toTimeRange(visit.effectiveStart, visit.effectiveEnd),
          ),
          joinText(visit.serviceName, visit.staffName),
        )}
        trailing={<Amount units={visit.units} cents={visit.amountCents} />}
        onPress={() => navigation.navigate('Shift', { id: visit.id })}
      >
        {visit.carried && (
          <StatusPill icon="redo-variant" label={t('billing.carriedIn')} />
        )}
      </ListRow>
      {visit.lines
        .filter(line => line.rateCents)
        .map(line => (
          <IconText
            key={line.serviceDate}
            icon="tag-outline"
            text={describeLine(line)}
          />
        ))}
      {visit.holds.map(({ code, release }) =>
        release ? (
          <ReleaseNotice key={code} release={release} isFinal={isBilled} />
        ) : (
          <HoldNotice key={code} visit={visit} code={code} />
        ),
      )}
    </Card>
  );
};

export default VisitCard;
