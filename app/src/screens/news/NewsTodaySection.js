export const NewsTodaySection = () => null;
