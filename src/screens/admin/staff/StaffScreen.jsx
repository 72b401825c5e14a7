import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STAFF_IMPORT } from '../../../../rules/permissions';
import { staffStatuses } from '../../../../rules/schemas/staff';
import { useStaffPages } from '../../../api/directoryApi';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import PagedList from '../../../components/common/PagedList';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import SplitView from '../../../components/common/SplitView';
import Stack from '../../../components/common/Stack';
import { toOptions } from '../../../components/fields/options';
import SearchField from '../../../components/fields/SearchField';
import SelectField from '../../../components/fields/SelectField';
import { usePermission } from '../../../hooks/useProfile';
import { useSearchText } from '../../../hooks/useSearchText';
import { useSelection } from '../../../hooks/useSelection';
import RosterActions from '../components/RosterActions';
import MemberPills from './MemberPills';
import StaffMember from './StaffMember';
import UninvitedBanner from './UninvitedBanner';

const StaffScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const canManage = usePermission('staff-manage');
  const selection = useSelection('StaffMember');
  const search = useSearchText();
  const [status, setStatus] = useState(route.params?.status ?? null);
  const query = useStaffPages({ q: search.q, status: status ?? undefined });

  const header = (
    <Stack gap="sm">
      <SearchField search={search} placeholder={t('admin.staff.search')} />
      <Row wraps isSpread>
        <SelectField
          isChip
          label={t('terms.labels.status')}
          emptyLabel={t('records.anyStatus')}
          options={toOptions(t, 'admin.staff.statuses', staffStatuses)}
          value={status}
          onChange={setStatus}
        />
        {canManage && (
          <RosterActions
            kind="staff"
            importScreen="ImportStaff"
            importPermission={STAFF_IMPORT}
          />
        )}
      </Row>
      {canManage && <UninvitedBanner />}
    </Stack>
  );

  return (
    <SplitView
      selection={selection}
      DetailComponent={StaffMember}
      icon="account-group-outline"
    >
      <Screen
        title={t('admin.staff.title')}
        scrolls={false}
        footer={
          canManage && (
            <Button
              icon="plus"
              label={t('admin.staff.invite')}
              onPress={() => navigation.navigate('StaffMember')}
            />
          )
        }
      >
        <PagedList
          query={query}
          header={header}
          isFiltered
          renderItem={member => (
            <ListRow
              leading={<Monogram name={member.displayName} />}
              title={member.displayName}
              subtitle={member.email}
              isSelected={member.id === selection.selectedId}
              onPress={() => selection.select(member.id)}
            >
              <MemberPills member={member} />
            </ListRow>
          )}
        />
      </Screen>
    </SplitView>
  );
};

export default StaffScreen;
