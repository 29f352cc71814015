export const AdminTodayScreen = () => null;
