import {codeIn} from '@douz/dev/backstage/codes';
import {awaitDelivery} from '@douz/dev/inbox/delivery';
import {JobHandlers} from '../../src/jobs/job-handlers';

export async function jobsDone(world) {
  if (!(await awaitDelivery(world.server, 45_000))) {
    throw new Error('The job queue did not empty.');
  }
}

/** Everything sent to an address or a number, once the due jobs have run. */
export async function mailsTo(world, contact) {
  await jobsDone(world);
  return world.inbox.messages().filter(({to}) => to === contact);
}

export async function lastCodeSentTo(world, contact) {
  return codeIn((await mailsTo(world, contact)).at(-1).text);
}

/** Brings forward the jobs that are waiting to be tried again. */
export async function retryJobs(world) {
  await world.query(
    `select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs), run_at := now())`,
  );
  await jobsDone(world);
}

/** Runs each scheduled job once, as the passing minutes would. */
export async function runSchedule(world) {
  for (const handler of world.server.get(JobHandlers).list()) {
    if (handler.everyMinutes) {
      await handler.run();
    }
  }
}
