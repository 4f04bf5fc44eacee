import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {CalendarBanners} from './CalendarBanners';
import {CalendarHeader} from './CalendarHeader';
import {CalendarMenu} from './CalendarMenu';
import {CalendarSkeleton} from './CalendarSkeleton';
import {DayView} from './DayView';
import {FloatingButtons} from './FloatingButtons';
import {TeamWeekView} from './TeamWeekView';
import {useCalendarFocus} from './useCalendarFocus';
import {EVERYONE, useStaffFilter} from './useStaffFilter';
import {WeekToolbar} from './WeekToolbar';
import {WeekView} from './WeekView';
import {AppointmentSheet} from '../../components/calendar/AppointmentSheet';
import {findStaffUser} from '../../components/calendar/schedule';
import {QueryBoundary} from '../../components/QueryBoundary';
import {useConnectionCheck} from '../../components/useConnectionCheck';
import {useRefreshControl} from '../../components/useRefreshControl';
import {getLocalDate, getWeekStart} from '../../format/dates';
import {SECOND_MS} from '../../format/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useSheet} from '../../hooks/useSheet';
import {useBusinessQuery} from '../../queries/businesses';
import {useCalendarWeekQuery} from '../../queries/calendar';

export function BusinessCalendar({business}) {
  const {timezone} = business;
  const navigation = useNavigation();
  const checkConnection = useConnectionCheck(
    'Connect to the internet to add to the calendar.',
  );
  const appointmentSheet = useSheet();
  const now = useCurrentTime(30 * SECOND_MS);
  const today = getLocalDate(now, timezone);
  const [focus, setFocus] = useCalendarFocus(today);
  const [isWeekView, setIsWeekView] = useState(false);
  const calendarQuery = useCalendarWeekQuery(business.id, focus.date);
  const refreshControl = useRefreshControl(calendarQuery);
  const [staffFilter, setStaffFilter] = useStaffFilter(
    calendarQuery.data,
    focus,
  );
  // This also loads the services, so that a walk-in's form opens without a request.
  const isSolo = useBusinessQuery(business.id).data?.staff.length === 1;

  function openForm(target) {
    if (checkConnection()) {
      navigation.navigate('AddToCalendar', target);
    }
  }

  function showDay(dayFocus) {
    setFocus(dayFocus);
    setIsWeekView(false);
  }

  function renderView(calendar) {
    const findStaff = ({staffUserId}) => findStaffUser(calendar, staffUserId);
    const viewProps = {calendar, focus, refreshControl};
    const gridProps = {
      ...viewProps,
      now,
      onEmptyTimePress: target =>
        openForm({...target, date: getLocalDate(target.start, timezone)}),
      onAppointmentPress: appointment =>
        appointmentSheet.openWith({
          ...appointment,
          staff: findStaff(appointment),
        }),
      onBlockPress: block =>
        navigation.navigate('BlockDetails', {block, staff: findStaff(block)}),
    };
    if (!isWeekView) {
      return <DayView {...gridProps} />;
    }
    return staffFilter === EVERYONE ? (
      <TeamWeekView onDayPress={showDay} {...viewProps} />
    ) : (
      <WeekView staffUserId={staffFilter} onDayPress={showDay} {...gridProps} />
    );
  }

  return (
    <>
      <CalendarHeader
        date={focus.date}
        today={today}
        isWeekView={isWeekView}
        menu={<CalendarMenu business={business} isSolo={isSolo} />}
        onDateChange={date => setFocus({date})}
        onWeekViewChange={setIsWeekView}
      />
      {isWeekView && (
        <WeekToolbar
          date={focus.date}
          calendar={calendarQuery.data}
          staffFilter={staffFilter}
          onDateChange={date => setFocus({date})}
          onStaffFilterChange={setStaffFilter}
        />
      )}
      <CalendarBanners business={business} />
      <QueryBoundary query={calendarQuery} skeleton={<CalendarSkeleton />}>
        {renderView}
      </QueryBoundary>
      <FloatingButtons
        isTodayVisible={
          isWeekView
            ? getWeekStart(focus.date) === getWeekStart(today)
            : focus.date === today
        }
        canAdd={calendarQuery.data !== undefined}
        onTodayPress={() => setFocus({})}
        onAddPress={() =>
          openForm({
            date: focus.date,
            staffUserId:
              isWeekView && staffFilter !== EVERYONE ? staffFilter : undefined,
          })
        }
      />
      <AppointmentSheet
        {...appointmentSheet.props}
        summary={appointmentSheet.subject}
        timezone={timezone}
      />
    </>
  );
}
