export const DeletionsTodaySection = () => null;
