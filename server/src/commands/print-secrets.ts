import {randomBytes} from 'node:crypto';

const fresh = () => randomBytes(32).toString('base64url');

console.log(`PASS_SIGNING_KEYS=1:${fresh()}\nHASH_SECRET=${fresh()}`);
