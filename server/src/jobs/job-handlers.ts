import {Injectable} from '@nestjs/common';
import {DiscoveryService, MetadataScanner, Reflector} from '@nestjs/core';
import {JobMark} from './on-job';

export interface JobHandler {
  name: string;
  everyMinutes?: number;
  run(payload?: unknown): Promise<unknown>;
}

/** Finds the methods marked `@OnJob` or `@Scheduled`, in every module. */
@Injectable()
export class JobHandlers {
  constructor(
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner,
    private readonly reflector: Reflector,
  ) {}

  list(): JobHandler[] {
    const providers = new Set(
      this.discovery.getProviders().flatMap(({instance}) => instance ?? []),
    );
    return [...providers].flatMap(provider =>
      this.scanner
        .getAllMethodNames(Object.getPrototypeOf(provider))
        .flatMap(method => {
          const mark = this.reflector.get(JobMark, provider[method]);
          return mark ? {...mark, run: provider[method].bind(provider)} : [];
        }),
    );
  }
}
