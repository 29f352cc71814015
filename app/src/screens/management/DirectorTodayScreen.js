export const DirectorTodayScreen = () => null;
