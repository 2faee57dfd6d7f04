import {
  forgottenPasswordSchema,
  linkHolderSchema,
  passwordChoiceSchema,
  passwordLinkSchema,
  staffCredentialsSchema,
  staffSessionSchema,
  type ForgottenPassword,
  type LinkHolder,
  type PasswordChoice,
  type PasswordLink,
  type StaffCredentials,
} from '@douz/domain/contracts/staff';
import {Body, Controller, Ip, Post} from '@nestjs/common';
import {Database} from '../../database/database';
import {ForAnyone} from '../../http/access-rules';
import {Answers} from '../../http/answers';
import {NetworkClock} from '../../time/network-clock';
import {linkHolder} from './password-links';
import {StaffSignInService} from './staff-sign-in.service';

@Controller('staff')
@ForAnyone()
export class StaffSignInController {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly service: StaffSignInService,
  ) {}

  @Post('login')
  @Answers('Sign in as a member of staff', staffSessionSchema)
  signIn(
    @Body({schema: staffCredentialsSchema}) credentials: StaffCredentials,
    @Ip() address: string,
  ) {
    return this.service.signIn(credentials, address);
  }

  @Post('password/forgotten')
  @Answers('E-mail a link to choose a password, if the address is known')
  sendLink(
    @Body({schema: forgottenPasswordSchema}) {email}: ForgottenPassword,
    @Ip() address: string,
  ) {
    return this.service.sendLink(email, address);
  }

  @Post('password/link')
  @Answers('Tell whom an e-mailed link is for', linkHolderSchema)
  async readLink(
    @Body({schema: passwordLinkSchema}) {secret}: PasswordLink,
  ): Promise<LinkHolder> {
    const {fullName, email, language} = await linkHolder(
      this.db,
      secret,
      this.clock.now(),
    );
    return {fullName, email, language};
  }

  @Post('password')
  @Answers(
    'Choose a password with an e-mailed link, and sign in',
    staffSessionSchema,
  )
  choosePassword(@Body({schema: passwordChoiceSchema}) choice: PasswordChoice) {
    return this.service.choosePassword(choice);
  }
}
