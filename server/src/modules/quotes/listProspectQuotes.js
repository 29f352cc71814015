export const listProspectQuotes = async () => [];
