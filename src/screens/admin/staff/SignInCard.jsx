import { useTranslation } from 'react-i18next';
import { useSignOutMember, useUpdateMember } from '../../../api/adminApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useNotifier } from '../../../hooks/useNotifier';

const SignInCard = ({ member }) => {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const { notifySuccess } = useNotifier();
  const updateMember = useUpdateMember();
  const signOutMember = useSignOutMember();
  const { id, displayName: name } = member;

  const confirmSignOut = () =>
    askConfirmation({
      title: t('admin.staff.signOutTitle', { name }),
      message: t('admin.staff.signOutMessage'),
      confirmLabel: t('admin.staff.signOut'),
      async onConfirm() {
        await signOutMember({ id });
        notifySuccess(t('admin.staff.signedOut'));
      },
    });
  const setActive = async active => {
    await updateMember({ id, active });
    notifySuccess(t('common.saved'));
  };
  const confirmDeactivation = () =>
    askConfirmation({
      title: t('admin.staff.deactivateTitle', { name }),
      message: t('admin.staff.deactivateMessage'),
      confirmLabel: t('admin.staff.deactivate'),
      isDestructive: true,
      onConfirm: () => setActive(false),
    });

  return (
    <Card title={t('admin.staff.signIn')} icon="lock-outline">
      <AppText variant="caption">{t('admin.staff.passwordHint')}</AppText>
      {member.active ? (
        <ButtonRow>
          {member.hasJoined && (
            <Button
              variant="secondary"
              icon="logout"
              label={t('admin.staff.signOut')}
              onPress={confirmSignOut}
            />
          )}
          <Button
            variant="danger"
            icon="account-off-outline"
            label={t('admin.staff.deactivate')}
            onPress={confirmDeactivation}
          />
        </ButtonRow>
      ) : (
        <Button
          variant="secondary"
          icon="account-check-outline"
          label={t('admin.staff.reactivate')}
          onPress={() => setActive(true)}
        />
      )}
    </Card>
  );
};

export default SignInCard;
