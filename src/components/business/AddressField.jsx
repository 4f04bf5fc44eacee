import {useController, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';

import LIMITS from '../../api/limits.json';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useAddressQuery} from '../../queries/geocoding';
import {AddressPinMap} from '../AddressPinMap';
import {Card} from '../Card';
import {Field} from '../form/Field';
import {TextField} from '../form/TextField';
import {createTextRules} from '../form/validationRules';
import {ListRow} from '../ListRow';
import {TextButton} from '../TextButton';

const GEOCODE_DELAY_MS = 500;

function findNearestCandidate(candidates, position) {
  const offsets = candidates.map(({lat, lng}) =>
    Math.hypot(lat - position.lat, lng - position.lng),
  );
  return candidates[offsets.indexOf(Math.min(...offsets))];
}

function describeCandidate({name, label}) {
  return {
    icon: 'location-outline',
    title: name,
    subtitle: label.replace(`${name}, `, ''),
  };
}

/** Collapses to the candidate nearest to `position`, so that the map below is in view. */
function CandidateList({candidates, position, onSelect, onClear}) {
  if (position) {
    return (
      <Card>
        <ListRow
          {...describeCandidate(findNearestCandidate(candidates, position))}
          trailing={<TextButton label="Change" onPress={onClear} />}
        />
      </Card>
    );
  }
  return (
    <Field label="Which one is yours?">
      <Card>
        {candidates.map(candidate => (
          <ListRow
            key={`${candidate.lat},${candidate.lng}`}
            {...describeCandidate(candidate)}
            onPress={() => onSelect(candidate)}
          />
        ))}
      </Card>
    </Field>
  );
}

/** The form's `address` and `pin` fields. Submit the pin through resolvePinCoordinates. */
export function AddressField({form, countryCode}) {
  const {control} = form;
  const address = useWatch({control, name: 'address'}).trim();
  const geocodedAddress = useDebouncedValue(address, GEOCODE_DELAY_MS);
  const {field: pinField} = useController({control, name: 'pin'});
  const pin = pinField.value;
  const {data: {locality, candidates = [], isPinLocality} = {}} =
    useAddressQuery({
      address: geocodedAddress,
      pinAddress: pin?.address,
      countryCode,
    });
  const isPinCurrent =
    pin && (pin.address === geocodedAddress || isPinLocality);
  const position = isPinCurrent ? pin : locality;

  function movePin({lat, lng}) {
    Keyboard.dismiss();
    pinField.onChange({lat, lng, address: geocodedAddress});
    form.clearErrors('address');
  }

  return (
    <>
      <TextField
        control={control}
        name="address"
        label="Address"
        placeholder="Street, city and postcode"
        rules={createTextRules({
          maxLength: LIMITS.maxAddressLength,
          requiredMessage: 'Enter the address that clients come to.',
        })}
        hint={locality && `Found in ${locality.label}.`}
        hintColor="brand"
        autoCapitalize="words"
        autoComplete="street-address"
        autoCorrect={false}
        returnKeyType="done"
      />
      {!locality && candidates.length > 0 && (
        <CandidateList
          candidates={candidates}
          position={position}
          onClear={() => pinField.onChange(null)}
          onSelect={movePin}
        />
      )}
      {position && (
        <Field hint="Tap the map, or hold and drag the pin, to mark your door. Clients get directions to it.">
          <AddressPinMap
            lat={position.lat}
            lng={position.lng}
            onChange={movePin}
          />
        </Field>
      )}
    </>
  );
}
