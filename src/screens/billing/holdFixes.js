import { hasPermission } from '../../../rules/permissions';

const openShift = visit => ({
  labelKey: 'billing.fixes.openVisit',
  screen: 'Shift',
  params: { id: visit.id },
});

/** Only an admin is sure to be able to read every submitted log. */
const openLog = (visit, user) =>
  user.role === 'admin' && ['submitted', 'approved'].includes(visit.logStatus)
    ? {
        labelKey: 'billing.fixes.openLog',
        screen: 'ServiceLog',
        params: { id: visit.logId },
      }
    : openShift(visit);

const addAuthorization = visit => ({
  labelKey: 'authorizations.add',
  screen: 'AuthorizationEditor',
  params: { shiftId: visit.id },
});

const editAuthorization = visit => ({
  labelKey: 'billing.fixes.editAuthorization',
  screen: 'AuthorizationEditor',
  params: {
    id: visit.lines.find(line => line.authorizationId).authorizationId,
  },
});

const setRate = visit => ({
  labelKey: 'billing.fixes.setRate',
  screen: 'Payer',
  params: {
    id: visit.lines.find(line => line.payerId && !line.rateCents).payerId,
  },
});

const editClient = (visit, user) =>
  hasPermission(user, 'client-manage')
    ? {
        labelKey: 'billing.fixes.editClient',
        screen: 'ClientEditor',
        params: { id: visit.clientId },
      }
    : openShift(visit);

/** For each hold code, `getFix(visit, user)` gives `{ labelKey, screen, params }`. */
export const holdFixes = {
  not_ended: { icon: 'timer-outline', getFix: openShift },
  unconfirmed_times: { icon: 'clock-edit-outline', getFix: openShift },
  no_approved_log: { icon: 'clipboard-text-clock-outline', getFix: openLog },
  evv_not_accepted: { icon: 'cloud-alert-outline', getFix: openLog },
  no_authorization: {
    icon: 'file-certificate-outline',
    getFix: addAuthorization,
  },
  authorization_exhausted: { icon: 'gauge-empty', getFix: editAuthorization },
  no_rate: { icon: 'currency-usd-off', getFix: setRate },
  missing_client_data: { icon: 'account-alert-outline', getFix: editClient },
  overlap: { icon: 'vector-intersection', getFix: openShift },
  client_discharged: { icon: 'account-off-outline', getFix: editClient },
  same_day_held: { icon: 'link-variant', getFix: openShift },
};
