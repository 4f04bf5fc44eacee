/** The Booking screen's params for `appointment`'s service, staff member and look. */
export function buildBookingParams(appointment) {
  const {businessId, serviceId, staffUserId, postId, lookPhoto} = appointment;
  return {
    businessId,
    serviceId,
    staffUserId,
    postId,
    lookUrl: lookPhoto?.thumbnail,
  };
}
