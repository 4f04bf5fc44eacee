import {isServiceBookable} from '../../components/business/service/serviceFilters';

/** The owner adds appointments from the calendar, so their own profile offers no booking. */
export function canBookService(business, service) {
  return business.isBookable && !business.isOwner && isServiceBookable(service);
}

export function canBookBusiness(business) {
  return business.services.some(service => canBookService(business, service));
}
