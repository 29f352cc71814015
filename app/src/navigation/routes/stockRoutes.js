import { UsedCarDetailScreen } from '../../screens/stock/detail/UsedCarDetailScreen';
import { UsedCarArrivalScreen } from '../../screens/stock/form/UsedCarArrivalScreen';
import { UsedCarEditScreen } from '../../screens/stock/form/UsedCarEditScreen';
import { UsedCarPickerScreen } from '../../screens/stock/UsedCarPickerScreen';

export const STOCK_ROUTES = [
  { name: 'UsedCarDetail', component: UsedCarDetailScreen },
  { name: 'UsedCarArrival', component: UsedCarArrivalScreen },
  { name: 'UsedCarEdit', component: UsedCarEditScreen },
  { name: 'UsedCarPicker', component: UsedCarPickerScreen },
];
