import {getErrorMessage} from '../../api/errorMessages';
import {BottomSheet} from '../../components/BottomSheet';
import {SelectField} from '../../components/form/SelectField';
import {OptionRow} from '../../components/OptionRow';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {formatPrice} from '../../format/money';
import {joinDetails} from '../../format/text';
import {formatDuration} from '../../format/time';
import {useSheet} from '../../hooks/useSheet';
import {useLinkableServicesQuery} from '../../queries/postCreation';

function formatService({name, priceCents, currency}) {
  return joinDetails(name, formatPrice(priceCents, currency));
}

/** Absent for a user who has no service to link. */
export function ServiceField({serviceId, onChange}) {
  const sheet = useSheet();
  const servicesQuery = useLinkableServicesQuery();
  const services = servicesQuery.data;
  const service = services?.find(({id}) => id === serviceId);
  const isUnavailable = Boolean(serviceId && services && !service);
  const unknownServiceText = isUnavailable
    ? 'Unavailable service'
    : 'A service is linked';

  function selectService(selectedId) {
    sheet.close();
    onChange(selectedId);
  }

  if (services?.length === 0 && !serviceId) {
    return null;
  }
  return (
    <>
      <SelectField
        label="Linked service"
        valueText={
          service ? formatService(service) : serviceId && unknownServiceText
        }
        placeholder="Choose a service"
        hint="Adds its price and a “Book this look” button to your post."
        errorMessage={
          isUnavailable && getErrorMessage({code: 'service_not_linkable'})
        }
        onPress={sheet.open}
      />
      <BottomSheet {...sheet.props} isFullWidth title="Link a service">
        <OptionRow
          title="No service"
          isSelected={!serviceId}
          onPress={() => selectService(null)}
        />
        {services ? (
          services.map(option => (
            <OptionRow
              key={option.id}
              title={formatService(option)}
              subtitle={joinDetails(
                option.businessName,
                formatDuration(option.durationMin),
              )}
              isSelected={option.id === serviceId}
              onPress={() => selectService(option.id)}
            />
          ))
        ) : (
          <QueryPlaceholder
            query={servicesQuery}
            skeleton={<RowListSkeleton rowCount={3} avatarSize={0} />}
          />
        )}
      </BottomSheet>
    </>
  );
}
