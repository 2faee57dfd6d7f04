import {randomUUID} from 'node:crypto';
import {Refusal} from '@douz/domain/failures/refusal';
import {Body, Controller, Param, Post} from '@nestjs/common';
import {ApiBody, ApiConsumes} from '@nestjs/swagger';
import {ForAnyone} from '../http/access-rules';
import {AnswersWith} from '../http/answers';
import {ScansService} from './scans.service';

const OPEN = 'code=0000';
// The reader opens for 0001 to 0008 as well.
const STAY_SHUT = 'code=9999';
const HEARTBEAT = 'www.vguang.cn';

/** Vguang readers in HTTP mode. They send no header, so the gate's key is in the path. */
@Controller('gate/vguang')
@ForAnyone()
export class VguangController {
  constructor(private readonly scans: ScansService) {}

  @Post(':key')
  @ApiConsumes('text/html')
  @ApiBody({
    schema: {type: 'string', example: 'vgdecoderesult=TOKEN&&devicenumber=1'},
  })
  @AnswersWith('Judge a card scanned by a Vguang reader', 'text/plain')
  async scan(@Param('key') gateKey: string, @Body() body: unknown) {
    const token =
      typeof body === 'string' && /vgdecoderesult=([^&]+)/.exec(body)?.[1];
    if (!token || token.trim() === HEARTBEAT) {
      return STAY_SHUT;
    }
    try {
      const {reason} = await this.scans.scan(
        {gateKey},
        {scanId: randomUUID(), token},
      );
      return reason ? STAY_SHUT : OPEN;
    } catch (error) {
      if (error instanceof Refusal) {
        return STAY_SHUT;
      }
      throw error;
    }
  }
}
