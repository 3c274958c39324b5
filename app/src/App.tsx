import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/cache';
import { CrashGuard } from './components/CrashGuard';
import { GestureRoot } from './components/GestureRoot';
import { useBundledFonts } from './hooks/useBundledFonts';
import { useKeyboardFit } from './hooks/useIsKeyboardOpen';
import { useSpaceKey } from './hooks/useSpaceKey';
import { useStartUp } from './hooks/useStartUp';
import { SessionGate } from './navigation/SessionGate';

void SplashScreen.preventAutoHideAsync();

export function App() {
  const areFontsReady = useBundledFonts();
  const { isDone, signInError } = useStartUp();
  const isReady = isDone && areFontsReady;

  useKeyboardFit();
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
