export const getPrivacyToday = async () => ({});
