import {AppointmentRow} from './AppointmentRow';
import {AppointmentSheet} from './AppointmentSheet';
import {useSheet} from '../../hooks/useSheet';
import {PaginatedList} from '../PaginatedList';
import {RowListSkeleton} from '../skeleton/RowListSkeleton';

/** A PaginatedList of appointments that each open their sheet. */
export function AppointmentList({timezone, renderTrailing, ...listProps}) {
  const sheet = useSheet();
  return (
    <>
      <PaginatedList
        skeleton={<RowListSkeleton />}
        renderItem={({item}) => (
          <AppointmentRow
            appointment={item}
            timezone={timezone}
            trailing={renderTrailing?.(item)}
            onPress={() => sheet.openWith(item)}
          />
        )}
        {...listProps}
      />
      <AppointmentSheet
        {...sheet.props}
        summary={sheet.subject}
        timezone={timezone}
      />
    </>
  );
}
