/** The text of each step in a business's `checklist`, and the screen that completes it. */
export const CHECKLIST_STEPS = {
  hours: {
    title: 'Set your opening hours',
    requirement: 'your opening hours',
    screenName: 'BusinessHours',
  },
  service: {
    title: 'Add a service',
    requirement: 'a service',
    screenName: 'ServiceEditor',
  },
  staff: {title: 'Choose who performs each service', screenName: 'Services'},
  cover: {title: 'Add a cover photo', screenName: 'BusinessProfile'},
  description: {title: 'Describe your business', screenName: 'BusinessProfile'},
};
