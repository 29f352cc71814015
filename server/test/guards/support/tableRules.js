/**
 * The specification's visibility rules, written independently of the policies that enforce them.
 * A rule is `(row, user, findRow)`. `user` has the `ancestorIds` and `descendantIds` of their
 * organisation, each of which includes it.
 */
const isSalesperson = ({ role }) => role === 'sales' || role === 'used_sales';
const isManagement = ({ role }) => role === 'manager' || role === 'director';
const isWithinOrganisation = (orgId, user) => user.descendantIds.includes(orgId);
const isManagedBy = (orgId, user) => isManagement(user) && isWithinOrganisation(orgId, user);

const allowEveryone = () => true;
const denyEveryone = () => false;
const allowAdministrator = (row, user) => user.role === 'admin';
const allowManager = (row, user) => user.role === 'manager';
const allowDealerStaff = (row, user) => isSalesperson(user) || user.role === 'manager';
const allowOwnUser = (row, user) => row.user_id === user.id;

const canReadCustomerRecord = (row, user) =>
  row.owner_id === user.id || isManagedBy(row.dealer_id, user);

const canReadDealerRecord = (row, user) =>
  user.role !== 'admin' && isWithinOrganisation(row.dealer_id, user);

const canReadCampaign = (row, user) => isManagedBy(row.org_id, user);
const canUpdateCampaign = (row, user) => row.org_id === user.org_id;

const applyToCampaign = (rule) => (row, user, findRow) =>
  rule(findRow('marketing_campaigns', row.campaign_id), user);

function canReadDeletionRequest(row, user, findRow) {
  if (user.role === 'admin') return true;
  if (row.subject_kind === 'user') return row.subject_id === user.id;
  return canReadCustomerRecord(findRow('prospects', row.subject_id), user);
}

/** By table. `canUpdate` applies to the rows that `canRead` allows, and no one may if it is absent. */
export const TABLE_RULES = {
  prospects: { canRead: canReadCustomerRecord, canUpdate: allowDealerStaff },
  activities: { canRead: canReadCustomerRecord, canUpdate: allowDealerStaff },
  bookings: { canRead: canReadCustomerRecord, canUpdate: allowDealerStaff },
  sales: { canRead: canReadCustomerRecord, canUpdate: allowDealerStaff },
  quotes: { canRead: canReadCustomerRecord, canUpdate: allowManager },
  consent_changes: { canRead: canReadCustomerRecord },
  status_changes: { canRead: canReadCustomerRecord },
  deletion_requests: { canRead: canReadDeletionRequest, canUpdate: allowAdministrator },

  used_cars: { canRead: canReadDealerRecord, canUpdate: allowDealerStaff },
  fleet_vehicles: { canRead: canReadDealerRecord, canUpdate: allowDealerStaff },

  meeting_notes: {
    canRead: (row, user) => isManagedBy(row.dealer_id, user),
    canUpdate: allowManager,
  },
  meeting_actions: { canRead: canReadCustomerRecord, canUpdate: allowDealerStaff },
  improvement_flags: {
    canRead: (row, user) => row.target_user_id === user.id || isManagedBy(row.dealer_id, user),
    canUpdate: (row, user) => user.role !== 'manager' || row.target_org_id === user.org_id,
  },
  saved_reports: { canRead: allowOwnUser },

  marketing_campaigns: { canRead: canReadCampaign, canUpdate: canUpdateCampaign },
  messages: {
    canRead: applyToCampaign(canReadCampaign),
    canUpdate: applyToCampaign(canUpdateCampaign),
  },
  // A row holds a digest and a consent flag, and names no prospect or dealer.
  contact_addresses: { canRead: (row, user) => isManagement(user) },
  news_items: {
    canRead: (row, user) => user.ancestorIds.includes(row.org_id) || isManagedBy(row.org_id, user),
    canUpdate: (row, user) => isManagedBy(row.org_id, user),
  },
  news_reads: { canRead: allowOwnUser },

  models: { canRead: allowEveryone },
  options: { canRead: allowEveryone },
  sales_campaigns: { canRead: allowEveryone },
  fleet_customers: { canRead: allowEveryone },
  reference_imports: { canRead: allowAdministrator },

  organisations: { canRead: allowEveryone, canUpdate: allowAdministrator },
  logos: { canRead: allowEveryone },
  users: {
    canRead: (row, user) => isWithinOrganisation(row.org_id, user),
    canUpdate: (row, user) => row.id === user.id || user.role === 'admin',
  },
  user_passwords: { canRead: allowAdministrator },
  sessions: { canRead: denyEveryone },
  refresh_tokens: { canRead: denyEveryone },
  password_links: { canRead: denyEveryone },
  attempt_counters: { canRead: denyEveryone },
};
