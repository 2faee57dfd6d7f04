import {
  passBatchSchema,
  passRequestSchema,
  scanSchema,
  scanVerdictSchema,
  type PassRequest,
  type Scan,
} from '@douz/domain/contracts/access';
import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {ForGates, ForMembers} from '../http/access-rules';
import {Answers} from '../http/answers';
import {AccountId, Bearer} from '../http/caller';
import {PassesService} from './passes.service';
import {ScansService, verdictOf} from './scans.service';

@Controller()
export class AccessController {
  constructor(
    private readonly passes: PassesService,
    private readonly scans: ScansService,
  ) {}

  @Get('access-tokens')
  @ForMembers()
  @Answers(
    "Issue the next minutes' tokens for each of the family's cards",
    passBatchSchema,
  )
  issue(
    @AccountId() accountId: string,
    @Query({schema: passRequestSchema}) {count}: PassRequest,
  ) {
    return this.passes.issue(accountId, count);
  }

  @Post('gate/scans')
  @ForGates()
  @Answers('Judge a scanned card', scanVerdictSchema)
  async scan(
    @Bearer() gateKey: string,
    @Body({schema: scanSchema}) scan: Scan,
  ) {
    return verdictOf(await this.scans.scan({gateKey}, scan));
  }
}
