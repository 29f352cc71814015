import { createUser, postRecord } from './factories.js';

export const requestProspectDeletion = (user, prospect) =>
  postRecord(user, '/deletion-requests', { subject_kind: 'prospect', subject_id: prospect.id });

export const requestAccountDeletion = (user) =>
  postRecord(user, '/deletion-requests', { subject_kind: 'user', subject_id: user.id });

/** Processes `request` as a new administrator. */
export async function processDeletion(context, request, body) {
  const admin = await createUser(context, { role: 'admin', name: 'Niamh Keane' });
  return postRecord(admin, `/deletion-requests/${request.id}/process`, body);
}

export const eraseProspect = async (context, user, prospect) =>
  processDeletion(context, await requestProspectDeletion(user, prospect));
