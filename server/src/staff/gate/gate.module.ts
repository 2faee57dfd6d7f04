import {Module} from '@nestjs/common';
import {AccessModule} from '../../access/access.module';
import {CheckpointController} from './checkpoint.controller';
import {CheckpointService} from './checkpoint.service';
import {EntrantsService} from './entrants.service';
import {GateKeysController} from './gate-keys.controller';
import {GateKeysService} from './gate-keys.service';
import {RosterService} from './roster.service';

@Module({
  imports: [AccessModule],
  controllers: [CheckpointController, GateKeysController],
  providers: [
    CheckpointService,
    EntrantsService,
    RosterService,
    GateKeysService,
  ],
})
export class GateModule {}
