import { assignIds } from './records';

export const SAMPLE_ROOM_CODE = 'K7M2QX9A';
export const SAMPLE_DEVICE_ID = '3f2a6c1e-0b7d-4c55-9a10-5d8e2f4b7a01';

const OTHER_DEVICE_ID = '8b41d7a3-52c9-4e6f-b0d8-1c3a9e7f6502';

export function createSampleMessages(now) {
  const messages = [
    {
      ageMinutes: 888,
      author: 'Nowak',
      body: 'The workshop has a slot for 301-21 in the morning.',
    },
    { ageMinutes: 85, author: 'Zielińska', body: 'All checked. I put a full cylinder in set 4.' },
    {
      ageMinutes: 79,
      author: 'Kowalski',
      body: 'Thanks. Drill in the yard at two.',
      deviceId: SAMPLE_DEVICE_ID,
    },
  ].map(({ ageMinutes, ...message }) => {
    const timestamp = new Date(now - ageMinutes * 60_000).toISOString();
    return {
      roomCode: SAMPLE_ROOM_CODE,
      deviceId: OTHER_DEVICE_ID,
      sentAt: timestamp,
      receivedAt: timestamp,
      ...message,
    };
  });
  return assignIds('message', messages);
}
