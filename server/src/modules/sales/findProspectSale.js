export const findProspectSale = async () => null;
