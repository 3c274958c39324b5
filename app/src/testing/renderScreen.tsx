import { tapMemory } from '@/components/taps/lastTap';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';

const Stack = createNativeStackNavigator();

/** Renders a screen inside a navigator and an empty cache. */
export function renderScreen(Component, params = {}) {
  // A fake clock starts again with each test.
  tapMemory.setState(tapMemory.getInitialState());
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  return render(
    <QueryClientProvider client={client}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Screen" component={Component} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
}
