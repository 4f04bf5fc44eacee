import {
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';

import {SheetHost} from '../src/components/SheetHost';

// The stack router without its transitions, which would outlive a test.
function StaticStackNavigator(props) {
  const {state, descriptors, NavigationContent} = useNavigationBuilder(
    StackRouter,
    props,
  );
  return (
    <NavigationContent>
      {descriptors[state.routes[state.index].key].render()}
    </NavigationContent>
  );
}

export const TestStack = createNavigatorFactory(StaticStackNavigator)();

/** Hosts one screen. Leaving it calls `onNavigate(screenName, params)`, or `onNavigate('GO_BACK')`. */
export function TestNavigator({component, params, onNavigate}) {
  return (
    <NavigationContainer
      onUnhandledAction={({type, payload}) =>
        payload?.name
          ? onNavigate(payload.name, payload.params)
          : onNavigate(type)
      }>
      <SheetHost>
        <TestStack.Navigator>
          <TestStack.Screen
            name="ScreenUnderTest"
            component={component}
            initialParams={params}
          />
        </TestStack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
