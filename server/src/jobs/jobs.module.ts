import {Module} from '@nestjs/common';
import {DiscoveryModule} from '@nestjs/core';
import {JobHandlers} from './job-handlers';
import {JobRunner} from './job-runner';
import {Tidying} from './tidying';

@Module({
  imports: [DiscoveryModule],
  providers: [JobHandlers, JobRunner, Tidying],
})
export class JobsModule {}
