import {html} from 'hono/html';

import {formatPrice} from '../../currencies.js';
import {services} from '../../db/schema/businesses.js';

export const SERVICE_COLUMNS = {
  name: services.name,
  durationMin: services.durationMin,
  priceCents: services.priceCents,
  currency: services.currency,
};

export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

function formatDuration(durationMin) {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  return [hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

export function renderServiceSummary(service, businessName) {
  const details = joinDetails([
    businessName,
    formatDuration(service.durationMin),
  ]);
  return html`
    <div>
      <p class="name">${service.name}</p>
      <p class="muted">${details}</p>
    </div>
    <p class="price">${formatPrice(service.priceCents, service.currency)}</p>
  `;
}
