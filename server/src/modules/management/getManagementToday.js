export const getManagementToday = async () => ({});
