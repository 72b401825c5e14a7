import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExceptionsQuery } from '../../../api/adminApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import QueryState from '../../../components/common/QueryState';
import { staffSource } from '../../../components/fields/pickerSources';
import RecordPickerSheet from '../../../components/fields/RecordPickerSheet';
import PermissionChangePills from './PermissionChangePills';
import PermissionsSheet from './PermissionsSheet';

const ExceptionsCard = () => {
  const { t } = useTranslation();
  const query = useExceptionsQuery();
  const [isPicking, setIsPicking] = useState(false);
  const [member, setMember] = useState(null);

  const renderMember = item => (
    <ListRow
      key={item.id}
      isPlain
      leading={<Monogram name={item.displayName} />}
      title={item.displayName}
      subtitle={t(`terms.roles.${item.role}`)}
      onPress={() => setMember(item)}
    >
      <PermissionChangePills changes={item} />
    </ListRow>
  );
  const selectMember = pickedMember => {
    setIsPicking(false);
    setMember(pickedMember);
  };

  return (
    <Card title={t('admin.roles.exceptions')} icon="account-key-outline">
      <AppText variant="caption">{t('admin.roles.exceptionsHint')}</AppText>
      <QueryState query={query}>
        {({ items }) => items.map(renderMember)}
      </QueryState>
      <Button
        variant="secondary"
        icon="plus"
        label={t('admin.roles.addException')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <RecordPickerSheet
          title={t('admin.roles.addException')}
          source={staffSource}
          onSelect={selectMember}
          onClose={() => setIsPicking(false)}
        />
      )}
      {member && (
        <PermissionsSheet member={member} onClose={() => setMember(null)} />
      )}
    </Card>
  );
};

export default ExceptionsCard;
