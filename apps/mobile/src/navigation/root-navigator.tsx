import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { Button } from '../ui/button.tsx';
import { useColors } from '../ui/theme.ts';
import { Stack, useStackScreens } from './stack.tsx';
import { TabNavigator } from './tab-navigator.tsx';

function useNavigationTheme(): Theme {
  const { accent, background, text, separator, danger } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { primary: accent, background, card: background, text, border: separator, notification: danger },
  };
}

export function RootNavigator(): ReactNode {
  const editors = useStackScreens('editors');
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        <Stack.Group
          screenOptions={({ navigation }) => ({
            presentation: 'modal',
            title: '',
            headerTitleAlign: 'center',
            headerShadowVisible: false,
            headerLeft: () => <Button label="Cancel" variant="plain" onPress={() => navigation.goBack()} />,
          })}
        >
          {editors}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
