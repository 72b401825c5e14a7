import { useState } from 'react';
import { v7 as createId } from 'uuid';
import { createRecordCreator } from '../api/createRecordCreator';
import { useCreateResource, useUpdateResource } from '../api/resourceApi';

/**
 * Returns the `id` of a form's new record under `path`, and
 * `createRecord(values)`, which saves it online and is safe to retry. `requests`
 * replaces the plain POST and PATCH with `{ create(data), update(changes) }`.
 */
export function useNewRecord(path) {
  const createResource = useCreateResource();
  const updateResource = useUpdateResource();
  const [id] = useState(() => createId());
  const [createRecord] = useState(() => createRecordCreator(id));
  const plainRequests = {
    create: data => createResource({ url: path, data }),
    update: data => updateResource({ url: `${path}/${id}`, data }),
  };
  return {
    id,
    createRecord: (values, requests = plainRequests) =>
      createRecord(values, requests),
  };
}
