import { useState } from 'react';
import { createRecordCreator } from '../api/createRecordCreator';
import { useCreateResource, useUpdateResource } from '../api/resourceApi';
import { useWorkspace } from './useWorkspace';

/**
 * Returns the `id` of a form's new record under `path`, and
 * `createRecord(values)`, which saves it online and is safe to retry. `requests`
 * replaces the plain POST and PATCH with `{ create(data), update(changes) }`.
 */
export function useNewRecord(path) {
  const { localValues } = useWorkspace();
  const createResource = useCreateResource();
  const updateResource = useUpdateResource();
  const buildCreator = () => createRecordCreator(localValues, path);
  const [creator, setCreator] = useState(buildCreator);
  const plainRequests = {
    create: data => createResource({ url: path, data }),
    update: data => updateResource({ url: `${path}/${creator.id}`, data }),
  };

  async function createRecord(values, requests = plainRequests) {
    try {
      return await creator.createRecord(values, requests);
    } catch (error) {
      if (error.code === 'createdEarlier') {
        setCreator(buildCreator());
      }
      throw error;
    }
  }

  return { id: creator.id, createRecord };
}
