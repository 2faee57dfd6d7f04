import {
  challengeSchema,
  codeAnswerSchema,
  codeRequestSchema,
  credentialsSchema,
  newAccountSchema,
  passwordResetSchema,
  signedInSchema,
  type Challenge,
  type CodeAnswer,
  type CodeRequest,
  type Credentials,
  type NewAccount,
  type PasswordReset,
} from '@douz/domain/contracts/auth';
import type {Language} from '@douz/domain/contracts/values';
import {Body, Controller, Delete, Ip, Post} from '@nestjs/common';
import {ForAnyone, ForMembers} from '../../http/access-rules';
import {Answers} from '../../http/answers';
import {AskedLanguage, Bearer} from '../../http/caller';
import {SessionsService} from '../../secrets/sessions.service';
import {CodesService} from '../codes/codes.service';
import {CodeSignIn} from './code-sign-in';
import {PasswordSignIn} from './password-sign-in';

@Controller()
@ForAnyone()
export class SignInController {
  constructor(
    private readonly byCode: CodeSignIn,
    private readonly byPassword: PasswordSignIn,
    private readonly codes: CodesService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('auth/signup')
  @Answers('Ask for an account; a code is e-mailed', challengeSchema)
  signUp(
    @Body({schema: newAccountSchema}) details: NewAccount,
    @Ip() address: string,
    @AskedLanguage() asked: Language = 'fr',
  ) {
    return this.byCode.signUp(details, details.language ?? asked, address);
  }

  @Post('auth/otp')
  @Answers('Ask for a sign-in code, for any contact', challengeSchema)
  requestCode(
    @Body({schema: codeRequestSchema}) {identifier}: CodeRequest,
    @Ip() address: string,
    @AskedLanguage() language: Language = 'fr',
  ) {
    return this.byCode.requestCode(identifier, language, address);
  }

  @Post('auth/otp/resend')
  @Answers('Replace a code with a new one', challengeSchema)
  resend(
    @Body({schema: challengeSchema}) challenge: Challenge,
    @Ip() address: string,
  ) {
    return this.codes.resend(challenge, address);
  }

  @Post('auth/otp/verify')
  @Answers('Sign in, or finish signing up, with a code', signedInSchema)
  verify(
    @Body({schema: codeAnswerSchema}) answer: CodeAnswer,
    @Ip() address: string,
  ) {
    return this.byCode.signIn(answer, address);
  }

  @Post('auth/login')
  @Answers('Sign in with a contact and a password', signedInSchema)
  signIn(
    @Body({schema: credentialsSchema}) credentials: Credentials,
    @Ip() address: string,
  ) {
    return this.byPassword.signIn(credentials, address);
  }

  @Post('auth/password-reset')
  @Answers('Set a new password with a sign-in code', signedInSchema)
  resetPassword(
    @Body({schema: passwordResetSchema}) reset: PasswordReset,
    @Ip() address: string,
  ) {
    return this.byCode.resetPassword(reset, address);
  }

  @Delete('session')
  @ForMembers()
  @Answers('Sign out')
  signOut(@Bearer() token: string) {
    return this.sessions.close(token);
  }
}
