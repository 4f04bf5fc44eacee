import {
  ONBOARDING_SCREENS,
  SIGN_IN_SCREENS,
  SIGNED_IN_SCREENS,
} from './screenGroups';
import {ScreenStack} from './ScreenStack';
import {useDeepLinks} from './useDeepLinks';
import {QueryPlaceholder} from '../components/QueryPlaceholder';
import {Screen} from '../components/Screen';
import {SplashView} from '../components/SplashView';
import {useCurrentUserQuery} from '../queries/currentUser';
import {ChatProvider} from '../session/chat/ChatProvider';
import {useNotificationDelivery} from '../session/notifications/useNotificationDelivery';
import {useSession} from '../session/SessionProvider';
import {SocketProvider} from '../session/SocketProvider';
import {useLiveUpdates} from '../session/useLiveUpdates';

function SignedInStack({children}) {
  const {nextScreen} = useSession().session;
  const deepLinkProps = useDeepLinks(SIGNED_IN_SCREENS);
  useLiveUpdates();
  useNotificationDelivery();

  return (
    <ScreenStack
      screens={SIGNED_IN_SCREENS}
      {...deepLinkProps}
      initialState={
        nextScreen && {routes: [{name: 'Home'}, {name: nextScreen}]}
      }>
      {children}
    </ScreenStack>
  );
}

function SignedInNavigator(props) {
  const currentUserQuery = useCurrentUserQuery();
  if (!currentUserQuery.data) {
    return (
      <Screen>
        <QueryPlaceholder query={currentUserQuery} skeleton={<SplashView />} />
      </Screen>
    );
  }
  return (
    <SocketProvider>
      <ChatProvider>
        <SignedInStack {...props} />
      </ChatProvider>
    </SocketProvider>
  );
}

export function RootNavigator({children}) {
  const {session} = useSession();

  if (session?.hasProfile) {
    return <SignedInNavigator>{children}</SignedInNavigator>;
  }
  return (
    <ScreenStack screens={session ? ONBOARDING_SCREENS : SIGN_IN_SCREENS}>
      {children}
    </ScreenStack>
  );
}
