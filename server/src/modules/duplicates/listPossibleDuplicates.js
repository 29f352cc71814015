export const listPossibleDuplicates = async () => [];
