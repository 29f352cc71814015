import { createStackNavigator } from '@react-navigation/stack';
import { ALL_ROUTES } from './routes/allRoutes';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

export const SignedInNavigator = () => {
  const stackOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {ALL_ROUTES.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};
