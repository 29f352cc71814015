const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Removes the prospects' queued writes, drafts, cached reads, shared files and calendar events. */
export async function purgeErasedProspects(
  { outbox, drafts, queryClient, fileSharing, calendarSync },
  prospectIds,
) {
  const erasedIds = new Set(prospectIds);
  const hasErasedId = (text) => (text.match(UUID_PATTERN) ?? []).some((id) => erasedIds.has(id));

  await outbox.removeProspectEntries(prospectIds);
  const draftKeys = await drafts.listKeys();
  await Promise.all(draftKeys.filter(hasErasedId).map(drafts.removeValue));

  const isErasedQuery = (query) => hasErasedId(JSON.stringify([query.queryKey, query.state.data]));
  queryClient.removeQueries({ predicate: isErasedQuery, type: 'inactive' });
  queryClient.invalidateQueries({ predicate: isErasedQuery });

  calendarSync.syncCalendar();
  await fileSharing.removeSharedFiles();
}
