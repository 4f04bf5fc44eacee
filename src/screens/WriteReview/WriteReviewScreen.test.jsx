import {fireEventAsync, screen} from '@testing-library/react-native';

import {WriteReviewScreen} from './WriteReviewScreen';
import {buildFixture} from '../../../test/fixtures';
import {buildErrorResponse, mockRoute} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';

const APPOINTMENT = buildFixture('AppointmentDetail', {
  allowedActions: ['review'],
});

async function renderForm(rating) {
  mockRoute('GET /bookings/{id}', APPOINTMENT);
  renderScreen(WriteReviewScreen, {
    params: {appointmentId: APPOINTMENT.id, rating},
  });
  await screen.findByText('How was your visit?');
}

async function submitReview(body = '') {
  await fireEventAsync.changeText(
    screen.getByLabelText('Comment (optional)'),
    body,
  );
  await fireEventAsync.press(screen.getByRole('button', {name: 'Post review'}));
}

it('requires a rating', async () => {
  await renderForm();

  await submitReview();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Choose from 1 to 5 stars.',
  );
});

it('counts the comment in code points', async () => {
  await renderForm(5);

  await submitReview('💅'.repeat(1001));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Use 1,000 characters or fewer.',
  );
  expect(screen.getByText('1,001 / 1,000')).toBeVisible();
});

it('shows the result when an earlier attempt has already saved the review', async () => {
  await renderForm(4);
  mockRoute(
    'POST /bookings/{id}/review',
    buildErrorResponse(409, 'already_reviewed'),
  );
  mockRoute('GET /bookings/{id}', {
    ...APPOINTMENT,
    reviewRating: 4,
    allowedActions: [],
  });

  await submitReview();

  expect(await screen.findByLabelText('4 out of 5 stars')).toBeVisible();
});
