import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { HeaderlessStack } from '@/components/navigation/HeaderlessStack';
import { AppToaster } from '@/components/ui/AppToaster';
import { ConfirmationProvider } from '@/components/ui/ConfirmationProvider';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { TextScaleProvider } from '@/components/ui/TextScaleProvider';
import { createQueryClient } from '@/lib/hooks/query-client';
import { usePreferences } from '@/lib/hooks/use-settings';
import { useServices } from '@/lib/services/services-context';

import { NotebookProvider } from './NotebookProvider';

void preventAutoHideAsync();

export function AppShell(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <NotebookProvider>
            <RootNavigator />
          </NotebookProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootNavigator(): ReactElement {
  const { setNativeThemeMode } = useServices();
  const { theme } = usePreferences();
  useEffect(() => {
    setNativeThemeMode?.(theme);
  }, [setNativeThemeMode, theme]);
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <TextScaleProvider>
      <OverlayHost>
        <ConfirmationProvider>
          <HeaderlessStack />
        </ConfirmationProvider>
      </OverlayHost>
      <AppToaster />
    </TextScaleProvider>
  );
}
