export const OrganisationListScreen = () => null;
