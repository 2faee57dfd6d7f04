import {Module} from '@nestjs/common';
import {AccessController} from './access.controller';
import {PassCodec} from './pass-codec';
import {PassesService} from './passes.service';
import {ScansService} from './scans.service';
import {VguangController} from './vguang.controller';

@Module({
  controllers: [AccessController, VguangController],
  providers: [PassCodec, PassesService, ScansService],
  exports: [ScansService],
})
export class AccessModule {}
