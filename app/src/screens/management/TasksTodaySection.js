export const TasksTodaySection = () => null;
