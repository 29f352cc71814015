export const getStockToday = async () => ({});
