export const UserListScreen = () => null;
