export const ProspectQuotesSection = () => null;
