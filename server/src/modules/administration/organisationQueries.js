import { fetchPage } from '../../database/fetchPage.js';
import { NotFoundError } from '../../http/errors.js';
import { buildNameKeyset } from './buildNameKeyset.js';

const selectOrganisations = (transaction) =>
  transaction
    .selectFrom('organisations')
    .select([
      'id',
      'code',
      'name',
      'level',
      'parent_id',
      'branding',
      'time_zone',
      'postal_address',
      'phone',
    ])
    .select(({ selectFrom }) => [
      selectFrom('organisations as parent')
        .select('parent.name')
        .whereRef('parent.id', '=', 'organisations.parent_id')
        .as('parent_name'),
      selectFrom('organisations as child')
        .select(({ fn }) => fn.countAll().as('child_count'))
        .whereRef('child.parent_id', '=', 'organisations.id')
        .as('child_count'),
      selectFrom('users')
        .select(({ fn }) => fn.countAll().as('user_count'))
        .whereRef('users.org_id', '=', 'organisations.id')
        .where('users.active', '=', true)
        .as('user_count'),
    ]);

export const listOrganisations = (transaction, page) =>
  fetchPage(selectOrganisations(transaction), buildNameKeyset('organisations'), page);

export const listChildOrganisations = (transaction, parentId) =>
  selectOrganisations(transaction).where('parent_id', '=', parentId).orderBy('name').execute();

export const findOrganisation = (transaction, id) =>
  selectOrganisations(transaction).where('id', '=', id).executeTakeFirst();

export const findOrganisationByCode = (transaction, code) =>
  selectOrganisations(transaction).where('code', '=', code).executeTakeFirst();

export const findNationalOrganisation = (transaction) =>
  selectOrganisations(transaction).where('level', '=', 'national').executeTakeFirst();

export async function getOrganisation(transaction, id) {
  const organisation = await findOrganisation(transaction, id);
  if (!organisation) throw new NotFoundError('organisation', id);
  return organisation;
}

export async function insertOrganisation(transaction, values) {
  const organisation = await transaction
    .insertInto('organisations')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  return organisation.id;
}

export async function updateOrganisation(transaction, id, values) {
  await transaction.updateTable('organisations').set(values).where('id', '=', id).execute();
}
