import filter from 'lodash/filter';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Section from '../../../components/common/Section';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useProfile } from '../../../hooks/useProfile';
import { useServices } from '../../../hooks/useServices';
import OrganizationList from '../../auth/components/OrganizationList';

const SessionActions = ({ runningShift }) => {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const { sessions } = useServices();
  const { organization, organizations } = useProfile();
  const otherOrganizations = organizations.filter(
    ({ id }) => id !== organization.id,
  );

  const describeUnsent = ({ orgId, count }) =>
    count > 0 &&
    t('settings.leavingUnsent', {
      count,
      name: organizations.find(({ id }) => id === orgId)?.name ?? 'Kithline',
    });

  /** Asks only if a running shift or unsent work would be left behind. */
  function confirmLeaving(unsentCounts, question) {
    const warnings = [
      runningShift &&
        t('settings.leavingShift', { name: runningShift.clientName }),
      ...unsentCounts.map(describeUnsent),
    ].filter(Boolean);
    return (
      warnings.length === 0 ||
      askConfirmation({ ...question, message: warnings.join('\n\n') })
    );
  }

  const confirmSwitch = async () =>
    confirmLeaving(
      filter(await sessions.countUnsentWork(), { orgId: organization.id }),
      {
        title: t('settings.leaveTitle', { name: organization.name }),
        confirmLabel: t('settings.switchAnyway'),
      },
    );

  async function signOut() {
    const isConfirmed = await confirmLeaving(await sessions.countUnsentWork(), {
      title: t('settings.signOutTitle'),
      confirmLabel: t('settings.signOutAnyway'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sessions.signOut();
    }
  }

  return (
    <>
      {otherOrganizations.length > 0 && (
        <Section title={t('settings.switchOrganization')}>
          <OrganizationList
            organizations={otherOrganizations}
            confirmLeaving={confirmSwitch}
          />
        </Section>
      )}
      <Button
        variant="danger"
        icon="logout"
        label={t('auth.signOut')}
        onPress={signOut}
      />
    </>
  );
};

export default SessionActions;
