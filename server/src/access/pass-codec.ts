import {SECOND, type Instant} from '@douz/domain/rules/time';
import {Inject, Injectable} from '@nestjs/common';
import {base32} from 'rfc4648';
import sodium from 'sodium-native';
import {SETTINGS, type Settings} from '../settings/settings';

export interface PassClaims {
  /** The subscription's id. */
  sub: string;
  /** The beneficiary's id. */
  ben: string;
  exp: Instant;
}

// Key id (1 byte), sub (16), ben (16), exp in seconds (4), Ed25519 signature (64).
const [SUB, BEN, EXP, SIGNATURE] = [1, 17, 33, 37];
// The last character holds two spare bits, which must be zero.
const TOKEN = /^[A-Z2-7]{161}[AEIMQUY4]$/;

function uuidAt(bytes: Buffer, start: number): string {
  const hex = bytes.toString('hex', start, start + 16);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
}

/**
 * Writes and reads the token in a card's QR code. libsodium checks a signature in
 * 0.06 ms, a third of what node:crypto costs through the thread pool.
 */
@Injectable()
export class PassCodec {
  private readonly keys: {id: number; secretKey: Buffer; publicKey: Buffer}[];

  constructor(@Inject(SETTINGS) settings: Pick<Settings, 'passSigningKeys'>) {
    this.keys = settings.passSigningKeys.map(({id, seed}) => {
      const publicKey = Buffer.alloc(sodium.crypto_sign_PUBLICKEYBYTES);
      const secretKey = Buffer.alloc(sodium.crypto_sign_SECRETKEYBYTES);
      sodium.crypto_sign_seed_keypair(publicKey, secretKey, seed);
      return {id, secretKey, publicKey};
    });
  }

  write({sub, ben, exp}: PassClaims): string {
    const [key] = this.keys;
    if (!key) {
      throw new Error('There is no signing key.');
    }
    const bytes = Buffer.alloc(SIGNATURE + sodium.crypto_sign_BYTES);
    bytes.writeUInt8(key.id);
    bytes.write((sub + ben).replaceAll('-', ''), SUB, 'hex');
    bytes.writeUInt32BE(exp / SECOND, EXP);
    sodium.crypto_sign_detached(
      bytes.subarray(SIGNATURE),
      bytes.subarray(0, SIGNATURE),
      key.secretKey,
    );
    return base32.stringify(bytes, {pad: false});
  }

  /** Undefined for anything that one of our keys did not sign. */
  read(scanned: string): PassClaims | undefined {
    const token = scanned.trim().toUpperCase();
    if (!TOKEN.test(token)) {
      return undefined;
    }
    const bytes = Buffer.from(base32.parse(token, {loose: true}));
    const key = this.keys.find(({id}) => id === bytes[0]);
    const signed =
      key &&
      sodium.crypto_sign_verify_detached(
        bytes.subarray(SIGNATURE),
        bytes.subarray(0, SIGNATURE),
        key.publicKey,
      );
    return signed
      ? {
          sub: uuidAt(bytes, SUB),
          ben: uuidAt(bytes, BEN),
          exp: bytes.readUInt32BE(EXP) * SECOND,
        }
      : undefined;
  }
}
