export const StockListScreen = () => null;
