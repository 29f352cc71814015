export const getProspectCars = async () => ({});
