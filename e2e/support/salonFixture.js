import {createBookableBusiness} from './factories.js';
import {test as baseTest} from './fixtures.js';

export const test = baseTest.extend({
  async salon({server}, provideFixture) {
    await provideFixture(await createBookableBusiness(server));
  },
});
