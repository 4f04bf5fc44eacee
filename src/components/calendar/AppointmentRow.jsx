import {getCustomerName} from '../../format/appointments';
import {formatDateTime} from '../../format/time';
import {Avatar} from '../Avatar';
import {ListRow} from '../ListRow';

export function AppointmentRow({appointment, timezone, ...rowProps}) {
  const {client, serviceName, start} = appointment;
  return (
    <ListRow
      leading={<Avatar user={client} />}
      title={getCustomerName(appointment)}
      subtitle={`${serviceName}\n${formatDateTime(start, timezone)}`}
      {...rowProps}
    />
  );
}
