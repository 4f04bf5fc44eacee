import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {act, render} from '@testing-library/react-native';

import {useFocusedNavigation} from './useFocusedNavigation';
import {TestStack} from '../../test/TestNavigator';

const INITIAL_ROUTE_NAMES = ['Home', 'List', 'Editor'];
const METHOD_CALLS = [
  ['goBack', [], ['Home', 'List']],
  ['navigate', ['Result'], ['Home', 'List', 'Editor', 'Result']],
  ['popTo', ['Home'], ['Home']],
  ['replace', ['Result'], ['Home', 'List', 'Result']],
];

const containerRef = createNavigationContainerRef();
let editorNavigation;

function EditorScreen() {
  editorNavigation = useFocusedNavigation();
  return null;
}

function listRouteNames() {
  return containerRef.getRootState().routes.map(({name}) => name);
}

beforeEach(() => {
  render(
    <NavigationContainer
      ref={containerRef}
      initialState={{routes: INITIAL_ROUTE_NAMES.map(name => ({name}))}}>
      <TestStack.Navigator>
        {['Home', 'List', 'Chat', 'Result'].map(name => (
          <TestStack.Screen key={name} name={name}>
            {() => null}
          </TestStack.Screen>
        ))}
        <TestStack.Screen name="Editor" component={EditorScreen} />
      </TestStack.Navigator>
    </NavigationContainer>,
  );
});

describe.each(METHOD_CALLS)(
  '%s',
  (methodName, methodArguments, expectedRouteNames) => {
    function callMethod() {
      act(() => editorNavigation[methodName](...methodArguments));
    }

    it('navigates while the screen is focused', () => {
      callMethod();

      expect(listRouteNames()).toEqual(expectedRouteNames);
    });

    it('does nothing after the screen is removed', () => {
      act(() => containerRef.goBack());

      callMethod();

      expect(listRouteNames()).toEqual(['Home', 'List']);
    });

    it('does nothing while another screen covers it', () => {
      act(() => containerRef.navigate('Chat'));

      callMethod();

      expect(listRouteNames()).toEqual([...INITIAL_ROUTE_NAMES, 'Chat']);
    });
  },
);
