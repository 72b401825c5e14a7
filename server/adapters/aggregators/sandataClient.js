// Sandata answers HTTP 200 with the status SUCCESS for a receipt, for an
// acceptance and for a refusal. Only the rest of the body tells them apart.
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import { getRemoteState, recordTypes } from './sandataRecords.js';

const ACCEPTED_SUMMARY = 'All records updated successfully.';
const NOT_READY_SUMMARY = /not ready/;
const UNUSED_RECEIPT = '00000000-0000-0000-0000-000000000000';

const getPath = type =>
  `/interfaces/intake/${recordTypes[type].resource}/rest/api/v1.1`;

/** An error can be on a record, or on any of its nested segments. */
function collectErrors(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  const { ErrorCode, ErrorMessage } = value;
  return [
    ...(ErrorMessage
      ? [[ErrorCode, ErrorMessage].filter(Boolean).join(': ')]
      : []),
    ...Object.values(value).flatMap(collectErrors),
  ];
}

export function createSandataClient(account, requestJson) {
  const { username, secret } = account.credentials;
  const headers = {
    Authorization: `Basic ${Buffer.from(`${username}:${secret}`).toString('base64')}`,
    Account: account.accountNumber,
    'Content-Type': 'application/json',
  };
  const readStatus = (type, uuid) =>
    requestJson(`${getPath(type)}/status?${new URLSearchParams({ uuid })}`, {
      headers,
    });

  /** Returns the error messages of each of `records`, in the same order. */
  function attributeErrors(type, records, body) {
    const { idField, build } = recordTypes[type];
    const [named, unnamed] = partition([body.data].flat(), idField);
    const echoesById = groupBy(named, idField);
    // An error that names no record may concern any of them.
    return records.map(record =>
      collectErrors([
        unnamed,
        build(account, record).map(each => echoesById[each[idField]]),
      ]),
    );
  }

  function toOutcomes(type, records, { body, receipt, isStatusReply }) {
    const hasErrors = collectErrors(body.data).length > 0;
    // An upload can fail for some records and go on with the others.
    const hasFailed =
      !receipt || (body.status === 'FAILED' && (isStatusReply || !hasErrors));
    // A finished transaction lists its rejected records, and stores the others.
    const isFinished = hasErrors
      ? isStatusReply && !NOT_READY_SUMMARY.test(body.messageSummary)
      : body.messageSummary === ACCEPTED_SUMMARY;
    const errorLists = attributeErrors(type, records, body);
    return records.map((record, index) => {
      const { id } = record;
      if (errorLists[index].length > 0) {
        const message = [...new Set(errorLists[index])].join('\n');
        return { id, result: 'rejected', message };
      }
      if (hasFailed) {
        const message = String(body.messageDetail ?? body.messageSummary ?? '');
        return {
          id,
          result: 'error',
          cause: 'outage',
          message,
          mayExist: true,
        };
      }
      if (!isFinished) {
        return { id, result: 'pending', receipt: String(receipt) };
      }
      return {
        id,
        result: 'accepted',
        message: hasErrors ? '' : ACCEPTED_SUMMARY,
        remoteState: type === 'visit' ? getRemoteState(record) : null,
      };
    });
  }

  return {
    personTypes: ['staff', 'client'],

    async testConnection() {
      await readStatus('visit', UNUSED_RECEIPT);
    },

    async sendRecords(type, records, sequenceId) {
      const payload = records
        .flatMap(record => recordTypes[type].build(account, record, sequenceId))
        .map(record => ({
          ProviderIdentification: {
            ProviderQualifier: account.providerQualifier,
            ProviderID: account.providerId,
          },
          SequenceID: sequenceId,
          ...record,
        }));
      const { body } = await requestJson(getPath(type), {
        method: 'POST',
        headers,
        body: JSON.stringify(payload),
      });
      return toOutcomes(type, records, { body, receipt: body.id });
    },

    async readResults(type, records, receipt) {
      const { body } = await readStatus(type, receipt);
      return toOutcomes(type, records, { body, receipt, isStatusReply: true });
    },
  };
}
