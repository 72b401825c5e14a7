import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasPermission } from '../../../../rules/permissions';
import { useSetupQuery } from '../../../api/adminApi';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import { usePreference } from '../../../hooks/usePreference';
import { useProfile } from '../../../hooks/useProfile';

const steps = [
  {
    name: 'organization',
    icon: 'domain',
    screen: 'Organization',
    permission: 'organization-manage',
  },
  {
    name: 'staff',
    icon: 'account-group-outline',
    screen: 'Staff',
    permission: 'staff-manage',
  },
  {
    name: 'clients',
    icon: 'account-heart-outline',
    screen: 'ClientRoster',
    permission: 'client-manage',
  },
  {
    name: 'caseloads',
    icon: 'account-switch-outline',
    screen: 'Caseloads',
    permission: 'caseload-manage',
  },
  {
    name: 'invitations',
    icon: 'email-outline',
    screen: 'Staff',
    permission: 'staff-manage',
  },
];

const SetupChecklist = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const [isHidden, setIsHidden] = usePreference('setupChecklist.hidden', false);
  const { data: progress } = useSetupQuery(undefined, { skip: isHidden });
  const ownSteps = steps.filter(step => hasPermission(user, step.permission));
  const doneCount = ownSteps.filter(step => progress?.[step.name]).length;
  if (isHidden || !progress || doneCount === ownSteps.length) {
    return null;
  }

  return (
    <Card
      title={t('admin.setup.title')}
      icon="flag-checkered"
      action={
        <IconButton
          icon="close"
          label={t('admin.setup.hide')}
          onPress={() => setIsHidden(true)}
        />
      }
    >
      <AppText variant="label">
        {t('admin.setup.progress', { doneCount, stepCount: ownSteps.length })}
      </AppText>
      {ownSteps.map(({ name, icon, screen }) => (
        <ListRow
          key={name}
          isPlain
          leading={
            progress[name] ? (
              <IconTile icon="check" tone="good" />
            ) : (
              <IconTile icon={icon} />
            )
          }
          title={t(`admin.setup.steps.${name}`)}
          subtitle={
            progress[name] ? t('common.done') : t(`admin.setup.hints.${name}`)
          }
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Card>
  );
};

export default SetupChecklist;
