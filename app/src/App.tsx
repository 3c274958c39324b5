import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { NavigationContainer } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { persistOptions, queryClient } from './api/cache';
import { RootStack } from './navigation/RootStack';
import { linking } from './navigation/routes';
import { useSession } from './stores/session';
import { navigationTheme } from './theme/navigationTheme';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

export function App() {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestored = useSession((session) => session.isRestored);
  if (!isRestored || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <NavigationContainer linking={linking} theme={navigationTheme}>
            <StatusBar style="light" />
            <RootStack />
          </NavigationContainer>
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
