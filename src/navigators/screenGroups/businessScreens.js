import {BookingRulesScreen} from '../../screens/BookingRules/BookingRulesScreen';
import {BusinessContactScreen} from '../../screens/BusinessContact/BusinessContactScreen';
import {BusinessHoursScreen} from '../../screens/BusinessHours/BusinessHoursScreen';
import {BusinessProfileScreen} from '../../screens/BusinessProfile/BusinessProfileScreen';
import {BusinessSettingsScreen} from '../../screens/BusinessSettings/BusinessSettingsScreen';
import {BusinessSetupScreen} from '../../screens/BusinessSetup/BusinessSetupScreen';
import {InviteTeamMemberScreen} from '../../screens/InviteTeamMember/InviteTeamMemberScreen';
import {ServiceEditorScreen} from '../../screens/ServiceEditor/ServiceEditorScreen';
import {ServicesScreen} from '../../screens/Services/ServicesScreen';
import {TeamScreen} from '../../screens/Team/TeamScreen';
import {TeamInvitesScreen} from '../../screens/TeamInvites/TeamInvitesScreen';
import {TeamMemberScreen} from '../../screens/TeamMember/TeamMemberScreen';

export const BUSINESS_SCREENS = [
  {name: 'BusinessSetup', component: BusinessSetupScreen},
  {
    name: 'BusinessSettings',
    component: BusinessSettingsScreen,
    path: 'business-settings',
  },
  {name: 'BusinessProfile', component: BusinessProfileScreen},
  {name: 'BusinessContact', component: BusinessContactScreen},
  {name: 'BusinessHours', component: BusinessHoursScreen},
  {name: 'BookingRules', component: BookingRulesScreen},
  {name: 'Services', component: ServicesScreen},
  {name: 'ServiceEditor', component: ServiceEditorScreen, idParam: 'serviceId'},
  {name: 'Team', component: TeamScreen},
  {name: 'InviteTeamMember', component: InviteTeamMemberScreen},
  {name: 'TeamMember', component: TeamMemberScreen, idParam: 'teamMemberId'},
  {name: 'TeamInvites', component: TeamInvitesScreen, path: 'team-invites'},
];
