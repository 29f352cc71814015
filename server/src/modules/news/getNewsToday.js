export const getNewsToday = async () => ({});
