import startCase from 'lodash/startCase';
import { useTranslation } from 'react-i18next';
import {
  dateSchema,
  idSchema,
  instantSchema,
} from '../../../../rules/schemas/common';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import FactList from '../../../components/common/FactList';
import Stack from '../../../components/common/Stack';
import FormField from '../../../components/fields/FormField';
import { useFormatter } from '../../../hooks/useFormatter';
import { getOtherConflicts, getTypedValues } from '../describeEntry';
import { getPickedValues, pickedFields } from '../pickedFields';

function describeValue(value, format) {
  if (typeof value === 'object') {
    return Object.values(value ?? {})
      .map(each => describeValue(each, format))
      .filter(Boolean)
      .join(', ');
  }
  if (dateSchema.safeParse(value).success) {
    return format.toDate(value);
  }
  if (instantSchema.safeParse(value).success) {
    return format.toDateTime(value);
  }
  return idSchema.safeParse(value).success ? '' : startCase(value);
}

/** The fields of a refused entry, with the server's version after a conflict. */
const RefusedFields = ({ entry, form }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const [{ request, refusal }] = entry.items;
  const describe = value => describeValue(value, format) || t('common.none');

  return (
    <>
      {Object.keys(getPickedValues(entry)).map(field => (
        <FormField
          key={field}
          {...pickedFields[field].props}
          form={form}
          name={field}
          label={t(`queue.fields.${field}`)}
        />
      ))}
      {Object.keys(getTypedValues(entry)).map(field => {
        const label = t(`queue.fields.${field}`);
        const isConflict = field in (refusal.current ?? {});
        return (
          <Stack key={field}>
            {isConflict && (
              <Banner
                icon="cloud-outline"
                title={t('queue.theirField', { label })}
              >
                <AppText selectable>
                  {refusal.current[field] || t('common.none')}
                </AppText>
              </Banner>
            )}
            <FormField
              form={form}
              name={field}
              label={isConflict ? t('queue.myField', { label }) : label}
              rows={3}
            />
          </Stack>
        );
      })}
      {Object.entries(getOtherConflicts(entry)).map(([field, value]) => (
        <FactList
          key={field}
          facts={[
            { label: t('queue.theirs'), value: describe(value) },
            { label: t('queue.mine'), value: describe(request.data[field]) },
          ]}
        />
      ))}
    </>
  );
};

export default RefusedFields;
