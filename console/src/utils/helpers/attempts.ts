/** Names one try, so that the server knows a repeat. `randomUUID` would need HTTPS. */
export function drawAttemptKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}
