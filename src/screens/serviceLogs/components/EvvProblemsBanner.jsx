import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { hasPermission } from '../../../../rules/permissions';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Stack from '../../../components/common/Stack';
import { useProfile } from '../../../hooks/useProfile';

// The screen that corrects each subject of a problem, and its permission.
const fixes = {
  client: {
    screen: 'ClientEditor',
    idField: 'clientId',
    permission: 'client-manage',
  },
  staff: {
    screen: 'StaffMember',
    idField: 'staffId',
    permission: 'staff-manage',
  },
  service: { screen: 'AggregatorSettings', permission: 'organization-manage' },
  visit: { screen: 'Shift', idField: 'shiftId', permission: 'record-review' },
};

/** Lists what the aggregator would refuse in the log's visit, with each fix. */
const EvvProblemsBanner = ({ log }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const problemsBySubject = groupBy(
    log.evvProblems,
    ({ field }) => field.split('.')[0],
  );

  const renderSubject = ([subject, problems]) => {
    const { screen, idField, permission } = fixes[subject];
    return (
      <Stack key={subject} gap="xs">
        {problems.map(({ field, code, limit }) => (
          <AppText key={field}>
            {t(`transfer.problems.${code}`, {
              field: t(`transfer.fields.${field}`),
              limit,
            })}
          </AppText>
        ))}
        {hasPermission(user, permission) ? (
          <Button
            variant="secondary"
            label={t(`transfer.fixes.${subject}`)}
            onPress={() =>
              navigation.navigate(screen, idField && { id: log[idField] })
            }
          />
        ) : (
          <AppText variant="caption">{t('transfer.askAdmin')}</AppText>
        )}
      </Stack>
    );
  };

  return (
    <Banner tone="caution" title={t('transfer.problemsTitle')}>
      <Stack>{Object.entries(problemsBySubject).map(renderSubject)}</Stack>
    </Banner>
  );
};

export default EvvProblemsBanner;
