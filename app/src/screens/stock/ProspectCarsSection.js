export const ProspectCarsSection = () => null;
