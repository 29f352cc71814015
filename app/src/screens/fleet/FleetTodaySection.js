export const FleetTodaySection = () => null;
