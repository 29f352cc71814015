export const ProspectListScreen = () => null;
