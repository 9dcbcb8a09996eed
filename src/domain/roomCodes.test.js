import { createRoomCode } from './roomCodes';

test('maps consecutive random values to 26 characters without look-alikes', () => {
  const codes = Array.from({ length: 52 }, (_, value) =>
    createRoomCode((values) => values.fill(value)),
  );

  expect(new Set(codes).size).toBe(26);
  expect(codes.join('')).not.toMatch(/[0O1I2Z5S8B]/);
});
