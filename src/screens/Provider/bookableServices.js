/** The owner adds appointments from the calendar, so their own profile offers no booking. */
export function canBookService(business, service) {
  return (
    business.isBookable &&
    !business.isOwner &&
    service.active &&
    service.staffUserIds.length > 0
  );
}

export function canBookBusiness(business) {
  return business.services.some(service => canBookService(business, service));
}

/** The owner's response includes inactive services. */
export function listActiveServices(business) {
  return business.services.filter(service => service.active);
}
