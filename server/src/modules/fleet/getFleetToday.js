export const getFleetToday = async () => ({});
