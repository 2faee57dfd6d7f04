import {
  createPrivateKey,
  createPublicKey,
  sign,
  verify,
  type KeyObject,
} from 'node:crypto';
import {promisify} from 'node:util';
import {SECOND, type Instant} from '@douz/domain/rules/time';
import {Inject, Injectable} from '@nestjs/common';
import {base32} from 'rfc4648';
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
const PKCS8_HEADER = Buffer.from('302e020100300506032b657004220420', 'hex');

// With a callback, Node does the work in its thread pool.
const signOffLoop = promisify(sign);
const verifyOffLoop = promisify(verify);

function uuidAt(bytes: Buffer, start: number): string {
  return bytes
    .toString('hex', start, start + 16)
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Writes and reads the token in a card's QR code. */
@Injectable()
export class PassCodec {
  private readonly keys: {id: number; secret: KeyObject; public: KeyObject}[];

  constructor(@Inject(SETTINGS) settings: Pick<Settings, 'passSigningKeys'>) {
    this.keys = settings.passSigningKeys.map(({id, seed}) => {
      const key = Buffer.concat([PKCS8_HEADER, seed]);
      const secret = createPrivateKey({key, format: 'der', type: 'pkcs8'});
      return {id, secret, public: createPublicKey(secret)};
    });
  }

  async write({sub, ben, exp}: PassClaims): Promise<string> {
    const [key] = this.keys;
    if (!key) {
      throw new Error('There is no signing key.');
    }
    const claims = Buffer.alloc(SIGNATURE);
    claims.writeUInt8(key.id);
    claims.write((sub + ben).replaceAll('-', ''), SUB, 'hex');
    claims.writeUInt32BE(exp / SECOND, EXP);
    const signature = await signOffLoop(null, claims, key.secret);
    return base32.stringify(Buffer.concat([claims, signature]), {pad: false});
  }

  /** Undefined for anything that one of our keys did not sign. */
  async read(scanned: string): Promise<PassClaims | undefined> {
    const token = scanned.trim().toUpperCase();
    if (!TOKEN.test(token)) {
      return undefined;
    }
    const bytes = Buffer.from(base32.parse(token, {loose: true}));
    const key = this.keys.find(({id}) => id === bytes[0]);
    const signed =
      key &&
      (await verifyOffLoop(
        null,
        bytes.subarray(0, SIGNATURE),
        key.public,
        bytes.subarray(SIGNATURE),
      ));
    return signed
      ? {
          sub: uuidAt(bytes, SUB),
          ben: uuidAt(bytes, BEN),
          exp: bytes.readUInt32BE(EXP) * SECOND,
        }
      : undefined;
  }
}
