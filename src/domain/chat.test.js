import { createMessage } from '../../tests/support/factories';
import { pruneMessages } from './chat';

const NOW = new Date('2025-06-01T00:00:00Z');

test('keeps the newest 400 sent messages in the order of receivedAt', () => {
  const messages = Array.from({ length: 401 }, (_, index) =>
    createMessage({ status: 'sent', receivedAt: new Date(NOW - index).toISOString() }),
  );

  expect(pruneMessages({ messages }, NOW).messages).toEqual(messages.slice(0, 400).reverse());
});

test.each(['pending', 'failed'])('keeps every %s message regardless of count and age', (status) => {
  const messages = Array.from({ length: 401 }, () => createMessage({ status }));

  expect(pruneMessages({ messages }, NOW).messages).toEqual(messages);
});
