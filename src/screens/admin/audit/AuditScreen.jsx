import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuditActionPages, useAuditPages } from '../../../api/adminApi';
import Button from '../../../components/common/Button';
import Columns from '../../../components/common/Columns';
import PagedList from '../../../components/common/PagedList';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import DateField from '../../../components/fields/DateField';
import RecordPicker from '../../../components/fields/RecordPicker';
import { useDownload } from '../../../hooks/useDownload';
import PeopleFilters from '../components/PeopleFilters';
import AuditRow from './AuditRow';

const actionSource = {
  usePages: useAuditActionPages,
  getLabel: action => action.description,
};

const AuditScreen = () => {
  const { t } = useTranslation();
  const download = useDownload();
  const [member, setMember] = useState(null);
  const [client, setClient] = useState(null);
  const [action, setAction] = useState(null);
  const [from, setFrom] = useState(null);
  const [to, setTo] = useState(null);
  const params = pickBy({
    staffId: member?.id,
    clientId: client?.id,
    action: action?.id,
    from,
    to,
  });
  const query = useAuditPages(params);

  const header = (
    <Stack gap="sm">
      <Row wraps>
        <PeopleFilters
          member={member}
          onMemberChange={setMember}
          client={client}
          onClientChange={setClient}
        />
        <RecordPicker
          isChip
          source={actionSource}
          label={t('admin.audit.action')}
          emptyLabel={t('admin.audit.allActions')}
          value={action}
          onChange={setAction}
        />
        <Button
          variant="secondary"
          icon="tray-arrow-down"
          label={t('common.exportCsv')}
          onPress={() => download({ url: '/audit/export', params })}
        />
      </Row>
      <Columns minWidth={from || to ? 200 : 150} gap="sm">
        <DateField
          label={t('common.from')}
          isClearable
          value={from}
          onChange={setFrom}
        />
        <DateField
          label={t('common.to')}
          isClearable
          value={to}
          onChange={setTo}
        />
      </Columns>
    </Stack>
  );

  return (
    <Screen title={t('admin.audit.title')} scrolls={false}>
      <PagedList
        query={query}
        header={header}
        isFiltered
        renderItem={entry => <AuditRow entry={entry} />}
      />
    </Screen>
  );
};

export default AuditScreen;
