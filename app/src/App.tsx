import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/cache';
import { CrashGuard } from './components/CrashGuard';
import { GestureRoot } from './components/GestureRoot';
import { useSpaceKey } from './hooks/useSpaceKey';
import { useStartUp } from './hooks/useStartUp';
import { SessionGate } from './navigation/SessionGate';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

void SplashScreen.preventAutoHideAsync();

export function App() {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { isDone, signInError } = useStartUp();
  const isReady = isDone && (areFontsLoaded || fontError !== null);

  useSpaceKey();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <CrashGuard>
            <SessionGate signInError={signInError} />
          </CrashGuard>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
