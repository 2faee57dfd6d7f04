import {afterAll, beforeAll, beforeEach, describe, inject} from 'vitest';
import {createScratchDatabase, dropDatabase} from '../../src/database';
import {createMemoryApi} from '../../src/memory/api';
import {cardPayerOf, seedNetwork} from '../../src/seed/seed';
import {startDevServer} from '../../src/server/dev-server';

/** A Monday. */
const START = Date.parse('2027-03-01T10:00:00Z');

const BACKENDS = {
  'the in-memory API': async () => createMemoryApi({now: START}),

  async 'the server'() {
    const databaseUrl = await createScratchDatabase(inject('templateUrl'));
    const server = await startDevServer({
      databaseUrl,
      env: {SCHEDULED_JOBS: 'false'},
    });
    await server.backstage.setClock(START);
    await seedNetwork(server);
    return {
      backstage: server.backstage,
      payByCard: cardPayerOf(server),
      stop: () => server.stop().then(() => dropDatabase(databaseUrl)),
    };
  },
};

/** Runs the same tests on each backend, with the sample network and the clock at START. */
export function onEachBackend(defineTests) {
  describe.each(Object.keys(BACKENDS))('%s', name => {
    const backend = Object.create(null);
    beforeAll(async () => {
      const {backstage, payByCard, stop} = await BACKENDS[name]();
      const goTo = iso => backstage.setClock(Date.parse(iso));
      Object.assign(backend, backstage, {payByCard, stop, goTo});
    });
    beforeEach(() => backend.setClock(START));
    afterAll(() => backend.stop?.());
    defineTests(backend);
  });
}
