import reject from 'lodash/reject';
import { useTranslation } from 'react-i18next';
import { isCaseloadCancelled } from '../../../../rules/caseloads';
import { useCaseloadPages } from '../../../api/directoryApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import LoadMoreButton from '../../../components/common/LoadMoreButton';
import QueryState from '../../../components/common/QueryState';
import { usePermission } from '../../../hooks/useProfile';
import CaseloadRow from './CaseloadRow';
import { useCaseloadSheets } from './useCaseloadSheets';

/** The caseload of `member`, or the care team of `client`. */
const CaseloadCard = ({ member, client }) => {
  const { t } = useTranslation();
  const canManage = usePermission('caseload-manage');
  const { sheet, openSheet } = useCaseloadSheets({ member, client });
  const query = useCaseloadPages({
    staffId: member?.id,
    clientId: client?.id,
    ended: false,
  });
  const links = reject(query.data?.items, isCaseloadCancelled);
  const hasLinks = links.length > 0;

  const renderLink = link => (
    <CaseloadRow
      key={link.id}
      isPlain
      link={link}
      name={client ? link.staffName : link.clientName}
      detail={client && t(`terms.roles.${link.staffRole}`)}
      onPress={canManage ? () => openSheet('edit', link) : undefined}
    />
  );

  return (
    <Card
      title={
        client ? t('admin.caseloads.careTeam') : t('admin.caseloads.caseload')
      }
      icon="account-group-outline"
    >
      <QueryState query={query}>
        {() =>
          hasLinks ? (
            links.map(renderLink)
          ) : (
            <AppText tone="neutral">{t('admin.caseloads.nobody')}</AppText>
          )
        }
      </QueryState>
      <LoadMoreButton query={query} />
      {canManage && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="plus"
            label={
              client
                ? t('admin.caseloads.assignStaff')
                : t('admin.caseloads.assignClients')
            }
            onPress={() => openSheet('assign')}
          />
          {member && hasLinks && (
            <Button
              variant="secondary"
              icon="swap-horizontal"
              label={t('admin.caseloads.transfer')}
              onPress={() => openSheet('transfer')}
            />
          )}
        </ButtonRow>
      )}
      {sheet}
    </Card>
  );
};

export default CaseloadCard;
