export const DEV_PASSWORD = 'showlane-dev-2027';

export const DEV_ACCOUNTS = [
  { email: 'sales@showlane.test', role: 'sales', name: 'Maya Doyle', orgCode: 'NORTHGATE' },
  { email: 'sales2@showlane.test', role: 'sales', name: 'Conor Walsh', orgCode: 'NORTHGATE' },
  { email: 'used@showlane.test', role: 'used_sales', name: 'Piotr Nowak', orgCode: 'NORTHGATE' },
  { email: 'manager@showlane.test', role: 'manager', name: 'Orla Brennan', orgCode: 'NORTHGATE' },
  { email: 'empty@showlane.test', role: 'sales', name: 'Eoin Gallagher', orgCode: 'SLIGO' },
  { email: 'regional@showlane.test', role: 'director', name: 'Declan Moore', orgCode: 'EAST' },
  { email: 'director@showlane.test', role: 'director', name: 'Siobhán Keane', orgCode: 'IE' },
  { email: 'admin@showlane.test', role: 'admin', name: 'Amara Nwosu', orgCode: 'IE' },
].map((account) => ({ ...account, password: DEV_PASSWORD }));
