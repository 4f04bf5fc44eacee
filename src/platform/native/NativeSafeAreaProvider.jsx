import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

export function NativeSafeAreaProvider({children}) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {children}
    </SafeAreaProvider>
  );
}
