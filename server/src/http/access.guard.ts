import {Refusal} from '@douz/domain/failures/refusal';
import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {isSecretOf} from '../secrets/bearer-secrets';
import {SessionsService} from '../secrets/sessions.service';
import {AccessRule} from './access-rules';
import {bearerOf, type GuardedRequest} from './caller';

function known<Caller>(caller: Caller | undefined): Caller {
  if (!caller) {
    throw new Refusal('unauthenticated');
  }
  return caller;
}

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = this.reflector.getAllAndOverride(AccessRule, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (!rule) {
      throw new Refusal('forbidden');
    }
    const request = context.switchToHttp().getRequest<GuardedRequest>();
    const token = bearerOf(request);
    if (rule.caller !== 'anyone' && !isSecretOf(rule.caller, token)) {
      throw new Refusal('unauthenticated');
    }
    if (rule.caller === 'member') {
      request.accountId = known(await this.sessions.accountIdOf(token));
    }
    if (rule.caller === 'staff') {
      request.staff = known(await this.sessions.staffOf(token));
      if (!rule.roles.includes(request.staff.role)) {
        throw new Refusal('forbidden');
      }
    }
    return true;
  }
}
