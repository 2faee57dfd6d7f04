import {
  beneficiaryChangeSchema,
  beneficiarySchema,
  newBeneficiarySchema,
  photoUploadSchema,
  type BeneficiaryChange,
  type NewBeneficiary,
  type PhotoUpload,
} from '@douz/domain/contracts/beneficiaries';
import {found} from '@douz/domain/failures/refusal';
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
import {ForMembers} from '../http/access-rules';
import {Answers, AnswersWith} from '../http/answers';
import {BodyLimit} from '../http/bodies';
import {AccountId} from '../http/caller';
import {IdParam} from '../http/input.pipe';
import {BeneficiariesService} from './beneficiaries.service';
import {LARGEST_PHOTO_BODY} from './photos';

@Controller('beneficiaries')
@ForMembers()
export class BeneficiariesController {
  constructor(private readonly family: BeneficiariesService) {}

  @Get()
  @Answers('List the family, the holder first', beneficiarySchema.array())
  list(@AccountId() accountId: string) {
    return this.family.list(accountId);
  }

  @Post()
  @Answers('Add a person to the family', beneficiarySchema)
  add(
    @AccountId() accountId: string,
    @Body({schema: newBeneficiarySchema}) details: NewBeneficiary,
  ) {
    return this.family.add(accountId, details);
  }

  @Patch(':id')
  @Answers('Edit a person', beneficiarySchema)
  change(
    @AccountId() accountId: string,
    @IdParam() id: string,
    @Body({schema: beneficiaryChangeSchema}) change: BeneficiaryChange,
  ) {
    return this.family.change(accountId, id, change);
  }

  @Delete(':id')
  @Answers('Remove a person who has no current subscription')
  remove(@AccountId() accountId: string, @IdParam() id: string) {
    return this.family.remove(accountId, id);
  }

  @Get(':id/photo')
  @AnswersWith('Get a person’s photo', 'image/jpeg')
  async photo(@AccountId() accountId: string, @IdParam() id: string) {
    const jpeg = found(await this.family.photo(accountId, id));
    return new StreamableFile(jpeg, {type: 'image/jpeg'});
  }

  @Put(':id/photo')
  @BodyLimit(LARGEST_PHOTO_BODY)
  @Answers('Set a person’s photo', beneficiarySchema)
  uploadPhoto(
    @AccountId() accountId: string,
    @IdParam() id: string,
    @Body({schema: photoUploadSchema}) {base64}: PhotoUpload,
  ) {
    return this.family.uploadPhoto(accountId, id, base64);
  }

  @Delete(':id/photo')
  @Answers('Remove a person’s photo', beneficiarySchema)
  removePhoto(@AccountId() accountId: string, @IdParam() id: string) {
    return this.family.setPhoto(accountId, id, null);
  }
}
