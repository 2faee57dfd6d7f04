import {Module} from '@nestjs/common';
import {AuditModule} from './audit/audit.module';
import {StaffCatalogueModule} from './catalogue/staff-catalogue.module';
import {CounterModule} from './counter/counter.module';
import {GateModule} from './gate/gate.module';
import {ImportsModule} from './imports/imports.module';
import {MembersModule} from './members/members.module';
import {MoneyModule} from './money/money.module';
import {TeamModule} from './team/team.module';

@Module({
  imports: [
    StaffCatalogueModule,
    CounterModule,
    MembersModule,
    GateModule,
    ImportsModule,
    TeamModule,
    AuditModule,
    MoneyModule,
  ],
})
export class StaffModule {}
