export async function seedSavedReports() {}
