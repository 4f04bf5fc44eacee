import {useNavigation} from '@react-navigation/native';

/**
 * Navigation methods that do nothing unless the screen is focused when they are
 * called. Use them after a request or a timer: the plain ones would then act on
 * whichever screen the user has moved to.
 */
export function useFocusedNavigation() {
  const navigation = useNavigation();

  function guardMethod(methodName) {
    return (...methodArguments) => {
      if (navigation.isFocused()) {
        navigation[methodName](...methodArguments);
      }
    };
  }

  return {
    goBack: guardMethod('goBack'),
    navigate: guardMethod('navigate'),
    popTo: guardMethod('popTo'),
    replace: guardMethod('replace'),
  };
}
