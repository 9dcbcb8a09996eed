export const ROOM_CODE_PATTERN = /^[A-Z0-9]{8}$/;

const ROOM_CODE_LENGTH = 8;
// Excludes the look-alike pairs 0/O, 1/I, 2/Z, 5/S and 8/B.
const CODE_ALPHABET = 'ACDEFGHJKLMNPQRTUVWXY34679';

/** `getRandomValues` fills a typed array with cryptographically secure values and returns it. */
export function createRoomCode(getRandomValues) {
  const values = getRandomValues(new Uint32Array(ROOM_CODE_LENGTH));
  return Array.from(values, (value) => CODE_ALPHABET[value % CODE_ALPHABET.length]).join('');
}

export function normalizeRoomCode(text) {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export function formatRoomCode(roomCode) {
  return `${roomCode.slice(0, 4)} ${roomCode.slice(4)}`;
}
