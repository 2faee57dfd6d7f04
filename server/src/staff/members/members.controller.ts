import {
  photoUploadSchema,
  type PhotoUpload,
} from '@douz/domain/contracts/beneficiaries';
import {
  memberCorrectionSchema,
  memberMatchesSchema,
  memberRecordSchema,
  memberSearchSchema,
  type MemberCorrection,
  type MemberSearch,
} from '@douz/domain/contracts/members';
import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Put,
  StreamableFile,
} from '@nestjs/common';
import {LARGEST_PHOTO_BODY} from '../../beneficiaries/photos';
import {ForStaff} from '../../http/access-rules';
import {Answers, AnswersWith} from '../../http/answers';
import {BodyLimit} from '../../http/bodies';
import {CallingStaff} from '../../http/caller';
import {IdParam} from '../../http/input.pipe';
import type {StaffCaller} from '../staff-caller';
import {CorrectionsService} from './corrections.service';
import {MembersService} from './members.service';

@Controller('staff/members')
@ForStaff('cashier', 'manager')
export class MembersController {
  constructor(
    private readonly members: MembersService,
    private readonly corrections: CorrectionsService,
  ) {}

  // A POST, so that names and phone numbers stay out of proxies' logs.
  @Post('search')
  @Answers('Find members by name, phone or reference', memberMatchesSchema)
  search(
    @CallingStaff() caller: StaffCaller,
    @Body({schema: memberSearchSchema}) search: MemberSearch,
  ) {
    return this.members.search(caller, search);
  }

  @Get(':id')
  @Answers(
    'Get a member, with subscriptions, visits and receipts',
    memberRecordSchema,
  )
  record(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.members.record(caller, id);
  }

  @Patch(':id')
  @Answers('Correct a member’s name, birth date or phone')
  correct(
    @CallingStaff() caller: StaffCaller,
    @IdParam() id: string,
    @Body({schema: memberCorrectionSchema}) correction: MemberCorrection,
  ) {
    return this.corrections.correct(caller, id, correction);
  }

  @Get(':id/photo')
  @ForStaff('cashier', 'guard', 'manager')
  @AnswersWith('Get a member’s photo', 'image/jpeg')
  async photo(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    const jpeg = await this.members.photo(caller, id);
    return new StreamableFile(jpeg, {type: 'image/jpeg'});
  }

  @Put(':id/photo')
  @BodyLimit(LARGEST_PHOTO_BODY)
  @Answers('Set a member’s photo')
  setPhoto(
    @CallingStaff() caller: StaffCaller,
    @IdParam() id: string,
    @Body({schema: photoUploadSchema}) {base64}: PhotoUpload,
  ) {
    return this.corrections.setPhoto(caller, id, base64);
  }

  @Delete(':id/photo')
  @Answers('Remove a member’s photo')
  removePhoto(@CallingStaff() caller: StaffCaller, @IdParam() id: string) {
    return this.corrections.setPhoto(caller, id, null);
  }
}
