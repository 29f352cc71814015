export async function seedCampaigns() {}
