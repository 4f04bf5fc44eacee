/** The owner's response includes inactive services. */
export function listActiveServices(business) {
  return business.services.filter(service => service.active);
}

export function isServiceBookable({active, staffUserIds}) {
  return active && staffUserIds.length > 0;
}
