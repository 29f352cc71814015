export async function seedManagement() {}
