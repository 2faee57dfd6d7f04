import {Module} from '@nestjs/common';
import {CorrectionsService} from './corrections.service';
import {MembersController} from './members.controller';
import {MembersService} from './members.service';

@Module({
  controllers: [MembersController],
  providers: [MembersService, CorrectionsService],
})
export class MembersModule {}
