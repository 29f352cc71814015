/** Drops this device's copies of erased prospects: queued writes, drafts and cached reads. */
export async function purgeProspects({ outbox, drafts, queryClient }, prospectIds) {
  const mentionsProspect = (text) => prospectIds.some((id) => text.includes(id));

  await outbox.removeProspectEntries(prospectIds);
  const draftKeys = await drafts.listKeys();
  await Promise.all(draftKeys.filter(mentionsProspect).map(drafts.removeValue));

  const predicate = (query) => mentionsProspect(JSON.stringify([query.queryKey, query.state.data]));
  queryClient.removeQueries({ predicate, type: 'inactive' });
  queryClient.invalidateQueries({ predicate });
}
