import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import FactList from '../../../components/common/FactList';
import Stack from '../../../components/common/Stack';
import FormField from '../../../components/fields/FormField';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeValue } from '../../../utils/describeValue';
import { getOtherConflicts, getTypedValues } from '../describeEntry';
import { getPickedValues, pickedFields } from '../pickedFields';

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
