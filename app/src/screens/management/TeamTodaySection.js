export const TeamTodaySection = () => null;
