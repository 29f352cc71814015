export const getAdministrationToday = async () => ({});
