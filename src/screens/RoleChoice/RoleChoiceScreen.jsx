import {RoleCard} from './RoleCard';
import {FormIntro} from '../../components/form/FormIntro';
import {FormScrollView} from '../../components/form/FormScrollView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignOutSheet} from '../../components/SignOutSheet';
import {TextButton} from '../../components/TextButton';
import {Wordmark} from '../../components/Wordmark';
import {useSheet} from '../../hooks/useSheet';

const CHOICES = [
  {
    illustration: 'hair',
    title: "I'm a client",
    description:
      'Find providers nearby, book in seconds and follow the looks you love.',
    params: {role: 'client'},
  },
  {
    illustration: 'salon',
    title: "I'm a professional",
    description: 'List your business for free and take bookings at any hour.',
    params: {role: 'pro', nextScreen: 'BusinessSetup'},
  },
  {
    illustration: 'nails',
    title: "I'm joining a team",
    description: 'Get your own calendar at a business that uses Preen.',
    params: {role: 'pro', nextScreen: 'TeamInvites'},
  },
];

export function RoleChoiceScreen({navigation}) {
  const signOutSheet = useSheet();
  return (
    <Screen>
      <ScreenHeader left={null}>
        <Wordmark />
      </ScreenHeader>
      <FormScrollView>
        <FormIntro
          title="How will you use Preen?"
          message="Professionals can book other providers too."
        />
        {CHOICES.map(({params, ...cardProps}) => (
          <RoleCard
            key={cardProps.title}
            onPress={() => navigation.navigate('ProfileSetup', params)}
            {...cardProps}
          />
        ))}
        <TextButton label="Use another account" onPress={signOutSheet.open} />
      </FormScrollView>
      <SignOutSheet {...signOutSheet.props} />
    </Screen>
  );
}
