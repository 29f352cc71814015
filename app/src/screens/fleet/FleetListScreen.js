export const FleetListScreen = () => null;
