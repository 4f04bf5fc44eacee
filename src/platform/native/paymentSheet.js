export const paymentSheet = {};
