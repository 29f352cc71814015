import isEmpty from 'lodash/isEmpty.js';
import pickBy from 'lodash/pickBy.js';
import { createRecordOnce } from '../../database/createRecordOnce.js';
import { ConflictError, FieldError } from '../../http/errors.js';
import { buildDefaultBranding, findLogo, getBranding } from '../branding/brandingQueries.js';
import {
  findNationalOrganisation,
  findOrganisation,
  findOrganisationByCode,
  getOrganisation,
  insertOrganisation,
  listChildOrganisations,
  updateOrganisation,
} from './organisationQueries.js';
import { isKnownTimeZone } from './timeZoneQueries.js';
import { listActiveUsers } from './userQueries.js';

const PARENT_LEVELS = { region: 'national', dealer: 'region' };

async function getValidParent(transaction, { level, parent_id: parentId }) {
  const parent = await findOrganisation(transaction, parentId);
  if (!parent || parent.level !== PARENT_LEVELS[level]) {
    throw new FieldError({ parent_id: 'invalid_parent' });
  }
  return parent;
}

async function assertFieldsValid(transaction, { id, code, time_zone: timeZone }) {
  if (timeZone && !(await isKnownTimeZone(transaction, timeZone))) {
    throw new FieldError({ time_zone: 'invalid_time_zone' });
  }

  const codeOwner = code && (await findOrganisationByCode(transaction, code));
  if (codeOwner && codeOwner.id !== id) {
    throw new ConflictError('code_in_use', `Organisation ${codeOwner.id} has code ${code}`, {
      field_errors: { code: 'code_in_use' },
    });
  }
}

/** `branding` holds only what the organisation sets; `inherited_branding` supplies the rest. */
export async function getOrganisationDetail(transaction, id) {
  const organisation = await getOrganisation(transaction, id);
  return {
    ...organisation,
    inherited_branding: organisation.parent_id
      ? await getBranding(transaction, organisation.parent_id)
      : buildDefaultBranding(organisation.name),
    children: await listChildOrganisations(transaction, id),
    users: await listActiveUsers(transaction, id),
  };
}

export async function createOrganisation(transaction, user, input) {
  const { id, isCreated } = await createRecordOnce(
    transaction,
    { table: 'organisations', id: input.id, user },
    async () => {
      const parentId = input.parent_id ?? (await findNationalOrganisation(transaction)).id;
      const values = { ...input, parent_id: parentId, created_by: user.id };
      const parent = await getValidParent(transaction, values);
      await assertFieldsValid(transaction, values);
      return insertOrganisation(transaction, { time_zone: parent.time_zone, ...values });
    },
  );
  return { record: await getOrganisationDetail(transaction, id), isCreated };
}

export async function editOrganisation(transaction, id, changes) {
  const storedOrganisation = await getOrganisation(transaction, id);
  const editedOrganisation = { ...storedOrganisation, ...changes };
  if (editedOrganisation.parent_id !== storedOrganisation.parent_id) {
    await getValidParent(transaction, editedOrganisation);
  }
  await assertFieldsValid(transaction, { id, ...changes });

  if (!isEmpty(changes)) await updateOrganisation(transaction, id, changes);
  return getOrganisationDetail(transaction, id);
}

export async function replaceBranding(transaction, id, branding) {
  if (branding.logo_id && !(await findLogo(transaction, branding.logo_id))) {
    throw new FieldError({ logo_id: 'unknown_record' });
  }
  await updateOrganisation(transaction, id, { branding: pickBy(branding) });
  return getOrganisationDetail(transaction, id);
}
