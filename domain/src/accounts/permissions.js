export const USER_ROLES = ['sales', 'used_sales', 'manager', 'director', 'admin'];
export const DEALER_ROLES = ['sales', 'used_sales', 'manager'];
const STAFF_ROLES = [...DEALER_ROLES, 'director'];
const MANAGEMENT_ROLES = ['manager', 'director'];

export const ROLES_BY_LEVEL = {
  national: ['director', 'admin'],
  region: ['director'],
  dealer: DEALER_ROLES,
};

// A permission says what a role may do. Row-level security decides which records it applies to.
const ROLES_BY_PERMISSION = {
  useApp: USER_ROLES,
  readProspects: STAFF_ROLES,
  writeProspects: DEALER_ROLES,
  manageProspects: ['manager'],
  readStock: STAFF_ROLES,
  readAppraisals: ['used_sales', ...MANAGEMENT_ROLES],
  manageStock: ['used_sales', 'manager'],
  readFleet: STAFF_ROLES,
  writeBookings: DEALER_ROLES,
  manageFleet: ['manager'],
  manageMeetings: ['manager'],
  completeTasks: STAFF_ROLES,
  readReports: MANAGEMENT_ROLES,
  raiseFlags: ['director'],
  manageCampaigns: MANAGEMENT_ROLES,
  writeNews: MANAGEMENT_ROLES,
  administer: ['admin'],
};

export const PERMISSIONS = Object.keys(ROLES_BY_PERMISSION);

export const hasPermission = (user, permission) =>
  ROLES_BY_PERMISSION[permission].includes(user.role);
