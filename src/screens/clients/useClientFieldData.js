import { useFieldData } from '../../hooks/useFieldData';

/** Returns the field data if it covers `clientId`. An admin's may not. */
export function useClientFieldData(clientId) {
  const { data: fieldData } = useFieldData();
  return fieldData?.clients.some(({ id }) => id === clientId)
    ? fieldData
    : undefined;
}
