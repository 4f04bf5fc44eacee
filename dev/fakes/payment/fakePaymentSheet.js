export const fakePaymentSheet = {};
