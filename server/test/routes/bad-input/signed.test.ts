// Nonsense from someone who holds the key, which no signature check turns away.
import {formOf} from '@douz/dev/national/calls';
import {signedByFatourati} from '@douz/dev/national/examples/subjects/payments';
import {gateKeyOf, idOf} from '@douz/dev/national/numbering';
import {CMI_STORE_KEY} from '@douz/dev/processors/cmi-notices';
import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {PassCodec} from '../../../src/access/pass-codec';
import {CmiNoticesService} from '../../../src/payments/cmi/cmi-notices.service';
import {hashOf} from '../../../src/payments/cmi/hash';
import {startNetwork} from '../network';
import {bodyMutationsOf} from './mutations';
import {expectNoHarm, tryMutations} from './trial';
import {asText} from './values';

const world = startNetwork();
vi.setConfig({testTimeout: 180_000});

const READ_FROM_CMI =
  /^body (clientid|currency|okUrl|storetype|oid|amount|Response|ProcReturnCode|TransId):/;

function trySigned(route, fields, sign) {
  return tryMutations(world, route, (...example) =>
    bodyMutationsOf(...example)
      .filter(({name}) => fields.test(name))
      .map(({name, spoil}) => ({
        name,
        spoil: call => ({...call, ...sign(spoil(call).body)}),
      })),
  );
}

function resignedByCmi(form) {
  const fields = Object.fromEntries(new URLSearchParams(form));
  return formOf({...fields, HASH: hashOf(fields, CMI_STORE_KEY)});
}

function resignedByFatourati(json) {
  const body = JSON.parse(json);
  const texts = Object.entries(body).map(([name, value]) => [
    name,
    asText(value ?? ''),
  ]);
  return {
    ...signedByFatourati(world.deployment, Object.fromEntries(texts)),
    body,
  };
}

test('the CMI callback answers in the protocol’s three words', async () => {
  // Its route turns any error into one of them.
  const callBack = vi.spyOn(world.server.get(CmiNoticesService), 'callBack');
  const {faults, answers} = await trySigned(
    'POST /pay/cmi/callback',
    READ_FROM_CMI,
    resignedByCmi,
  );
  expect(faults).toEqual([]);
  expect(new Set(answers.map(({bytes}) => String(bytes)))).toEqual(
    new Set(['ACTION=POSTAUTH', 'APPROVED', 'FAILURE']),
  );
  expect(callBack).toHaveResolvedTimes(answers.length);
});

test('a payer who comes back from CMI is always sent on', async () => {
  const {faults, answers} = await trySigned(
    'POST /pay/cmi/return/{key}/{outcome}',
    /^body (oid|Response):/,
    resignedByCmi,
  );
  expect(faults).toEqual([]);
  expect(new Set(answers.map(({status}) => status))).toEqual(new Set([303]));
});

test.each(['payment', 'cancellation'])(
  'Fatourati’s notice of a %s gets 200 or 400',
  async kind => {
    const {faults, answers} = await trySigned(
      `POST /pay/fatourati/${kind}`,
      /^body\./,
      resignedByFatourati,
    );
    // Money that cannot pay its order is refused, and recorded all the same.
    expect(
      faults.filter(
        fault => !/^body\.totalAmount: .* changed payments$/.test(fault),
      ),
    ).toEqual([]);
    expect(new Set(answers.map(({status}) => status))).toEqual(
      new Set([200, 400]),
    );
  },
);

test('a Vguang reader stays shut, whatever it reads', async () => {
  const codec = new PassCodec(world.deployment.settings);
  const anyId = fc.oneof(
    fc.uuid(),
    fc.constantFrom(idOf('present', 0), idOf('person', 1)),
  );
  const seconds = fc.oneof(
    fc.nat(2 ** 32 - 1),
    fc.constant(world.clock.now() / 1000 + 30),
  );
  const claims = fc.record({
    sub: anyId,
    ben: anyId,
    exp: seconds.map(second => second * 1000),
  });
  const tokens = fc
    .sample(claims, {seed: 6, numRuns: 100})
    .map(each => codec.write(each));
  const readings = fc.oneof(
    fc.constantFrom(...tokens),
    fc.uint8Array({maxLength: 20_000, size: 'max'}),
    fc.string({unit: 'binary'}),
  );

  const property = fc.asyncProperty(readings, async reading => {
    const body = Buffer.concat([
      Buffer.from('vgdecoderesult='),
      Buffer.from(reading),
    ]);
    expect(
      await world.anyone.post(`/gate/vguang/${gateKeyOf(0)}`, body, {
        'content-type': 'text/html',
      }),
    ).toMatchObject({status: 200, body: 'code=9999'});
  });
  await fc.assert(property, {seed: 6, numRuns: 300});
});

test('every job has run and the books balance', () => expectNoHarm(world));
