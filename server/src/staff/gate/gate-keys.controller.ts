import {
  gateSchema,
  keyedGateSchema,
  newGateSchema,
  type NewGate,
} from '@douz/domain/contracts/gate';
import {scopeSchema, type Scope} from '@douz/domain/contracts/money';
import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {ForStaff} from '../../http/access-rules';
import {Answers} from '../../http/answers';
import {CallingStaff} from '../../http/caller';
import {IdParam} from '../../http/input.pipe';
import type {StaffCaller} from '../staff-caller';
import {GateKeysService} from './gate-keys.service';

@Controller('staff/gates')
@ForStaff('manager')
export class GateKeysController {
  constructor(private readonly keys: GateKeysService) {}

  @Get()
  @Answers(
    'List a facility’s gates, those in service first',
    gateSchema.array(),
  )
  list(
    @CallingStaff() caller: StaffCaller,
    @Query({schema: scopeSchema}) scope: Scope,
  ) {
    return this.keys.list(caller, scope);
  }

  @Post()
  @Answers('Add a gate, and get its key this once', keyedGateSchema)
  add(
    @CallingStaff() caller: StaffCaller,
    @Body({schema: newGateSchema}) request: NewGate,
  ) {
    return this.keys.add(caller, request);
  }

  @Post(':id/revoke')
  @Answers('Revoke a gate’s key')
  revoke(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.keys.revoke(caller, id);
  }
}
