import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LanguageScreen } from '@/screens/language/LanguageScreen';
import { LibraryEntryScreen } from '@/screens/library/LibraryEntryScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PremiumScreen } from '@/screens/premium/PremiumScreen';
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { hasAllPermissions } from '@/stores/hasAllPermissions';
import type { ScreenParams } from '@/stores/navigationStore';
import { useTheme } from '@/theme/useTheme';
import { getRoutesForRequest } from './getRoutesForRequest';

const Stack = createNativeStackNavigator<ScreenParams>();

export function AppNavigator(): ReactElement {
  const { stores, controllers } = useApp();
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef<ScreenParams>();
  const requestedScreen = useAppStore('navigation', (state) => state.requestedScreen);
  const [isReady, setIsReady] = useState(false);
  const [initialRouteName] = useState<'Home' | 'Onboarding'>(() =>
    hasAllPermissions(stores.permissions.getState()) ? 'Home' : 'Onboarding',
  );

  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  const reportCurrentScreen = useCallback(() => {
    controllers.navigation.setCurrentScreen(navigationRef.getCurrentRoute()?.name ?? null);
  }, [controllers, navigationRef]);

  useEffect(() => {
    if (!isReady) return;
    if (requestedScreen === null) {
      reportCurrentScreen();
      return;
    }
    const routes = getRoutesForRequest(navigationRef.getRootState()?.routes ?? [], requestedScreen);
    navigationRef.reset({ index: routes.length - 1, routes });
    controllers.navigation.setCurrentScreen(requestedScreen.name);
    controllers.navigation.clearRequestedScreen();
  }, [controllers, isReady, navigationRef, reportCurrentScreen, requestedScreen]);

  useEffect(
    () => () => {
      controllers.navigation.setCurrentScreen(null);
    },
    [controllers],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => {
        setIsReady(true);
      }}
      onStateChange={reportCurrentScreen}
    >
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="LibraryEntry" component={LibraryEntryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Premium" component={PremiumScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
