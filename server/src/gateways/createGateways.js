import {createHttpSmsSender} from './httpSmsSender.js';
import {createSmtpMailer} from './smtpMailer.js';
import {createSocketPushGateway} from './socketPushGateway.js';
import {createStorage} from './storage/createStorage.js';
import {createStripePaymentGateway} from './stripePaymentGateway.js';

export function createGateways({config, db, io}) {
  return {
    mailer: createSmtpMailer(config.smtp),
    smsSender: createHttpSmsSender(config.sms),
    pushGateway: createSocketPushGateway({db, io}),
    storage: createStorage(config),
    paymentGateway: createStripePaymentGateway(config.stripe),
  };
}
