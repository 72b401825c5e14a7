import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  canChangeAccess,
  canChangeEmail,
  canManageMember,
} from '../../../../rules/accessChanges';
import { interfaceLanguages } from '../../../../rules/languages';
import { roles } from '../../../../rules/permissions';
import { newStaffSchema } from '../../../../rules/schemas/staff';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import ChoiceField from '../../../components/fields/ChoiceField';
import EmailField from '../../../components/fields/EmailField';
import {
  toLanguageOptions,
  toOptions,
} from '../../../components/fields/options';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { usePermission, useProfile } from '../../../hooks/useProfile';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useServices } from '../../../hooks/useServices';
import CaseloadCard from '../caseloads/CaseloadCard';
import LabelledField from '../components/LabelledField';
import NameFields from '../components/NameFields';
import NewRecordBar from '../components/NewRecordBar';
import EmploymentCard from './EmploymentCard';
import MemberSummaryCard from './MemberSummaryCard';
import PermissionsButton from './PermissionsButton';
import SignInCard from './SignInCard';

const createEmptyValues = language => ({
  firstName: '',
  lastName: '',
  displayName: '',
  email: '',
  role: 'dsp',
  language,
  dob: null,
  stateWorkerId: '',
  payrollId: '',
  approverId: null,
});

const MemberForm = ({ member }) => {
  const { t } = useTranslation();
  const { user, organization } = useProfile();
  const { sessions } = useServices();
  const closeScreen = useCloseScreen();
  const emptyValues = useMemo(
    () => createEmptyValues(organization.defaultLanguage),
    [organization.defaultLanguage],
  );
  const { form, save } = useRecordForm({
    path: '/staff',
    schema: newStaffSchema,
    emptyValues,
    record: member,
    transientFields: member ? ['role'] : [],
    savedMessage: member
      ? t('common.saved')
      : t('admin.staff.invitationQueued', { count: 1 }),
    onSaved: () => (member ? sessions.reloadProfile() : closeScreen()),
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const canEditDetails =
    usePermission('staff-manage') && (!member || canManageMember(user, member));
  const canEditRole = !member || canChangeAccess(user, member);
  const roleChoices = roles.filter(each =>
    canManageMember(user, { role: each }),
  );

  return (
    <Screen
      title={member?.displayName ?? t('admin.staff.invite')}
      footer={
        member ? (
          (canEditDetails || canEditRole) && (
            <Button label={t('common.save')} onPress={save} />
          )
        ) : (
          <NewRecordBar
            form={form}
            saveLabel={t('admin.staff.sendInvitation')}
            onSave={save}
          />
        )
      }
    >
      {member && (
        <MemberSummaryCard member={member} canInvite={canEditDetails} />
      )}
      {canEditDetails && (
        <Card title={t('admin.staff.person')} icon="account-outline">
          <NameFields form={form} />
          {(!member || canChangeEmail(user, member)) && (
            <LabelledField
              form={form}
              name="email"
              as={EmailField}
              hint={t('admin.staff.invitationHint')}
            />
          )}
          <LabelledField
            form={form}
            name="language"
            as={ChoiceField}
            options={toLanguageOptions(interfaceLanguages)}
          />
        </Card>
      )}
      {canEditRole && (
        <Card title={t('admin.staff.access')} icon="shield-key-outline">
          <LabelledField
            form={form}
            name="role"
            as={ChoiceField}
            options={toOptions(t, 'terms.roles', roleChoices)}
            hint={member && t('admin.hints.role')}
          />
          {member?.role === role && role !== 'signer' && (
            <PermissionsButton member={member} />
          )}
        </Card>
      )}
      {canEditDetails && <EmploymentCard form={form} />}
      {member && member.role !== 'signer' && <CaseloadCard member={member} />}
      {member && canEditDetails && <SignInCard member={member} />}
    </Screen>
  );
};

export default MemberForm;
