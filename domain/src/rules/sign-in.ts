import type {Channel} from '../contracts/network';
import {DAY, HOUR, MINUTE, SECOND} from './time';

export const CODE_LIFETIME = 5 * MINUTE;
export const CODE_TRIES = 5;
/** How long the app waits before it offers to send another code. */
export const CODE_RESEND_DELAY = 30 * SECOND;

/** Both count from the last use. */
export const MEMBER_SESSION_LIFETIME = 180 * DAY;
export const STAFF_SESSION_LIFETIME = 12 * HOUR;

export function channelOf(contact: string): Channel {
  return contact.includes('@') ? 'email' : 'sms';
}
