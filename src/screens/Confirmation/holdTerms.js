export function wasRefundableWhenHeld({createdAt, refundDeadline}) {
  return Date.parse(createdAt) <= Date.parse(refundDeadline);
}

export function hasSameTerms(hold, otherHold) {
  return (
    hold.priceCents === otherHold.priceCents &&
    hold.depositCents === otherHold.depositCents &&
    wasRefundableWhenHeld(hold) === wasRefundableWhenHeld(otherHold)
  );
}
