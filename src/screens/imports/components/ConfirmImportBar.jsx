import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import CheckboxField from '../../../components/fields/CheckboxField';

const ConfirmImportBar = ({ kind, preview, onConfirm }) => {
  const { t } = useTranslation();
  const [invite, setInvite] = useState(false);
  const { created, updated, caseloads, problemCount } = preview;

  if (problemCount > 0) {
    return (
      <AppText variant="strong" tone="bad">
        {t('imports.blocked', { count: problemCount })}
      </AppText>
    );
  }
  if (created + updated + caseloads === 0) {
    return <AppText variant="strong">{t('imports.nothingNew')}</AppText>;
  }
  return (
    <>
      {kind === 'staff' && created > 0 && (
        <CheckboxField
          label={t('imports.inviteNow')}
          hint={t('imports.inviteLater')}
          value={invite}
          onChange={setInvite}
        />
      )}
      <Button
        icon="check"
        label={t('imports.confirm')}
        onPress={() => onConfirm(invite ? { invite } : {})}
      />
    </>
  );
};

export default ConfirmImportBar;
