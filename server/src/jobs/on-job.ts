import {Reflector} from '@nestjs/core';
import type {JobName} from './enqueue';

export const JobMark = Reflector.createDecorator<{
  name: string;
  everyMinutes?: number;
}>();

/** Makes a provider's method the handler of a job. If it throws, the job is tried again. */
export const OnJob = (name: JobName) => JobMark({name});

/** Runs a provider's method regularly, in one process of the deployment. */
export const Scheduled = (name: string, everyMinutes: 1 | 5 | 30) =>
  JobMark({name, everyMinutes});
