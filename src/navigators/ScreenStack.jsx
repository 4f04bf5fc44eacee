import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';

import {SheetHost} from '../components/SheetHost';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {useColors, useIsDarkTheme} from '../theme';

const Stack = createStackNavigator();

function useNavigationTheme() {
  const {background, brand, divider, text} = useColors();
  return {
    ...DefaultTheme,
    dark: useIsDarkTheme(),
    colors: {
      ...DefaultTheme.colors,
      background,
      card: background,
      primary: brand,
      border: divider,
      text,
    },
  };
}

/** A navigation container with one stack of `screens`. The first is the initial one. */
export function ScreenStack({screens, children, ...containerProps}) {
  const isReducedMotion = useReducedMotion();
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{enabled: false}}
      {...containerProps}>
      <SheetHost>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            cardStyle: {flex: 1},
            ...(isReducedMotion && {animation: 'fade'}),
          }}>
          {screens.map(({name, component, idParam, options}) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={options}
              getId={idParam && (({params}) => params?.[idParam])}
            />
          ))}
        </Stack.Navigator>
        {children}
      </SheetHost>
    </NavigationContainer>
  );
}
