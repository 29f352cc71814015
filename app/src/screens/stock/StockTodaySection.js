export const StockTodaySection = () => null;
