import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ListingReviewScreen } from '../../../src/views/moderation/ListingReviewScreen';
import { MessageReportReviewScreen } from '../../../src/views/moderation/MessageReportReviewScreen';
import { SuspensionsScreen } from '../../../src/views/moderation/SuspensionsScreen';
import { buildPage } from '../../support/builders';
import { pressButton } from '../../support/interactions';
import {
  buildDirectoryEntry,
  buildListing,
  buildMessage,
  COUNTRY_ROUTES,
} from '../../support/messaging';
import { renderScreen } from '../../support/render';

const REVIEW_ROUTE = 'POST /admin/listings/{id}/review';
const DECISION_ROUTE = 'POST /admin/message-reports/{id}/decision';

const findRequestBody = (server, route) => waitFor(() => server.getRequests(route)[0].body);

describe('a listing', () => {
  function renderReview(listing = buildListing()) {
    const routes = { ...COUNTRY_ROUTES, 'GET /admin/listings/{id}': listing, [REVIEW_ROUTE]: {} };
    return renderScreen(ListingReviewScreen, { params: { listingId: listing.id }, routes });
  }

  it('is verified when the moderator has checked the company', async () => {
    const { server } = await renderReview();

    fireEvent.press(await screen.findByText('Mark as verified'));
    await pressButton('Approve');

    expect(await findRequestBody(server, REVIEW_ROUTE)).toEqual({ decision: 'verify' });
  });

  it('does not inherit the verified mark of the one it replaces', async () => {
    const { server } = await renderReview(
      buildListing({ entry: buildDirectoryEntry({ verified: true }) }),
    );

    await pressButton('Approve');

    expect(await findRequestBody(server, REVIEW_ROUTE)).toEqual({ decision: 'approve' });
  });

  it('is rejected with the typed reason', async () => {
    const { server } = await renderReview();

    await pressButton('Reject');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Name your certifier.');
    await pressButton('Confirm');

    expect(await findRequestBody(server, REVIEW_ROUTE)).toEqual({
      decision: 'reject',
      reason: 'Name your certifier.',
    });
  });
});

describe('a reported message', () => {
  function renderReview() {
    const report = {
      id: 'report',
      messageId: 'message-1',
      reporterName: 'Hélène',
      senderName: 'Julien',
      reason: 'spam',
      comment: '',
    };
    const routes = {
      'GET /admin/message-reports/{id}': { report, messages: [buildMessage(1)] },
      [DECISION_ROUTE]: {},
    };
    return renderScreen(MessageReportReviewScreen, { params: { reportId: report.id }, routes });
  }

  it('is dismissed after a confirmation', async () => {
    const { server } = await renderReview();

    await pressButton('Dismiss');
    await pressButton('Confirm');

    expect(await findRequestBody(server, DECISION_ROUTE)).toEqual({ decision: 'dismiss' });
  });

  it('leaves the screen once it is removed', async () => {
    const { isScreenOpen } = await renderReview();

    await pressButton('Remove and suspend');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Advertising');
    await pressButton('Confirm');

    await waitFor(() => expect(isScreenOpen()).toBe(false));
  });

  it('is not removed without a reason', async () => {
    const { server } = await renderReview();

    await pressButton('Remove and suspend');
    await pressButton('Confirm');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
    expect(server.getRequests(DECISION_ROUTE)).toEqual([]);
  });

  it('is not stored on the moderator’s phone', async () => {
    const { services } = await renderReview();
    await screen.findByText('Text 1');

    const storedValues = (await services.storage.listKeys()).map((key) =>
      services.storage.getItem(key),
    );

    expect(storedValues.join()).not.toContain('Text 1');
  });
});

it('removes a sender from the list when their suspension is lifted', async () => {
  const suspensions = [
    { id: 'user', displayName: 'Julien', reason: 'Spam', createdAt: '2026-05-14T10:00:00Z' },
  ];
  await renderScreen(SuspensionsScreen, {
    routes: {
      'GET /admin/suspensions': () => buildPage(suspensions),
      'DELETE /admin/suspensions/{id}': () => suspensions.pop(),
    },
  });

  await pressButton('Lift suspension');
  await pressButton('Confirm');

  expect(await screen.findByText('Nobody is suspended')).toBeVisible();
});
