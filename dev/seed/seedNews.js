export async function seedNews() {}
