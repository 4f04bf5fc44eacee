import LIMITS from '../../api/limits.json';
import {formatNumber} from '../../format/numbers';
import {countCodePoints} from '../../format/text';

/** Rules for text of at most `maxLength` code points. With `requiredMessage` it must not be blank. */
export function createTextRules({maxLength, requiredMessage}) {
  return {
    validate(value) {
      const length = countCodePoints(value.trim());
      if (length === 0 && requiredMessage) {
        return requiredMessage;
      }
      return (
        length <= maxLength ||
        `Use ${formatNumber(maxLength)} characters or fewer.`
      );
    },
  };
}

export function createNameRules(requiredMessage) {
  return createTextRules({maxLength: LIMITS.maxNameLength, requiredMessage});
}
