import reject from 'lodash/reject';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCaseloadCancelled } from '../../../../rules/caseloads';
import { useCaseloadPages } from '../../../api/directoryApi';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Tabs from '../../../components/common/Tabs';
import { joinText } from '../../../utils/joinText';
import PeopleFilters from '../components/PeopleFilters';
import CaseloadRow from './CaseloadRow';
import { useCaseloadSheets } from './useCaseloadSheets';

const CaseloadsScreen = ({ route }) => {
  const { t } = useTranslation();
  const [member, setMember] = useState(null);
  const [client, setClient] = useState(null);
  const [ended, setEnded] = useState(false);
  const { sheet, openSheet } = useCaseloadSheets(
    { member, client },
    route.params?.sheet,
  );
  const query = useCaseloadPages({
    staffId: member?.id,
    clientId: client?.id,
    ended,
  });

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('admin.caseloads.transfer')}
        onPress={() => openSheet('transfer')}
      />
      <Button
        label={t('admin.caseloads.assign')}
        onPress={() => openSheet('assign')}
      />
    </ButtonRow>
  );
  const header = (
    <Row wraps>
      <PeopleFilters
        member={member}
        onMemberChange={setMember}
        client={client}
        onClientChange={setClient}
      />
    </Row>
  );
  const periods = [
    { value: false, label: t('admin.caseloads.current') },
    { value: true, label: t('admin.caseloads.ended') },
  ];

  return (
    <Screen
      title={t('admin.caseloads.title')}
      scrolls={false}
      footer={footer}
      toolbar={<Tabs options={periods} value={ended} onChange={setEnded} />}
    >
      <PagedList
        query={query}
        items={
          ended
            ? query.data?.items
            : reject(query.data?.items, isCaseloadCancelled)
        }
        header={header}
        isFiltered={Boolean(member || client)}
        empty={
          <EmptyState
            icon="account-switch-outline"
            title={
              ended
                ? t('admin.caseloads.noneEnded')
                : t('admin.caseloads.emptyTitle')
            }
            message={!ended && t('admin.caseloads.emptyMessage')}
          />
        }
        renderItem={link => (
          <CaseloadRow
            link={link}
            name={link.clientName}
            detail={joinText(
              link.staffName,
              t(`terms.roles.${link.staffRole}`),
            )}
            onPress={() => openSheet('edit', link)}
          />
        )}
      />
      {sheet}
    </Screen>
  );
};

export default CaseloadsScreen;
