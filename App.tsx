import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Theme, Waiting } from '@/components';
import { WorkspaceContext } from '@/hooks';
import type { Services } from '@/interfaces';
import { OpenApp } from '@/startup/OpenApp';
import { useLaunch } from '@/startup/useLaunch';

export const App = ({ services }: { services: Services }) => {
  const launched = useLaunch(services);
  const { open } = launched;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        {open ? (
          <WorkspaceContext key={open.workspace.dataFolder} value={open.workspace}>
            <QueryClientProvider client={open.client}>
              <OpenApp />
            </QueryClientProvider>
          </WorkspaceContext>
        ) : (
          <Theme choice="system">
            {launched.error ? <Waiting query={launched} /> : <View className="flex-1 bg-header" />}
          </Theme>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
