export function sendOutboxEntry(api, { operation, resource, recordId, changes, previousValues }) {
  return operation === 'create'
    ? api.post(`/${resource}`, { ...changes, id: recordId })
    : api.patch(`/${resource}/${recordId}`, { ...changes, previous_values: previousValues });
}
