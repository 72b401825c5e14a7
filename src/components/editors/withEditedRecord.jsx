import { useTranslation } from 'react-i18next';
import QueryScreen from '../common/QueryScreen';

/**
 * Makes a screen of `Form`. It gets the `record` that `useRecordQuery` reads for
 * the route's `id`, or with no `id` the route's other params.
 */
export const withEditedRecord = (Form, useRecordQuery) => {
  const EditorScreen = ({ route }) => {
    const { t } = useTranslation();
    const { id, ...params } = route.params ?? {};
    const query = useRecordQuery(id, { skip: !id });
    return id ? (
      <QueryScreen title={t('common.edit')} query={query}>
        {record => <Form record={record} />}
      </QueryScreen>
    ) : (
      <Form {...params} />
    );
  };
  return EditorScreen;
};
