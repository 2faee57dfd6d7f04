import {defineTexts} from '../../notifications/texts';

export const codeTexts = defineTexts({
  en: {
    sms: 'Douz: your code is {{code}}. It lasts {{minutes}} min. Never share it.',
    subject: 'Your Douz code',
    sign_up:
      'Welcome to Douz. Enter this code in the app to confirm your e-mail address.',
    sign_in:
      'Enter this code in the app to sign in or to choose a new password.',
    contact: 'Enter this code in the app to confirm your new e-mail address.',
    signed_up_before:
      'This address already has a Douz account. Enter this code in the app to sign in to it. Its details and its password have not changed.',
    note: 'The code lasts {{minutes}} minutes. Never share it, even with our staff. If you did not ask for it, ignore this message.',
  },
  fr: {
    sms: 'Douz : votre code est {{code}}. Valable {{minutes}} min. Ne le partagez pas.',
    subject: 'Votre code Douz',
    sign_up:
      'Bienvenue sur Douz. Saisissez ce code dans l’application pour confirmer votre adresse e-mail.',
    sign_in:
      'Saisissez ce code dans l’application pour vous connecter ou choisir un nouveau mot de passe.',
    contact:
      'Saisissez ce code dans l’application pour confirmer votre nouvelle adresse e-mail.',
    signed_up_before:
      'Un compte Douz existe déjà pour cette adresse. Saisissez ce code dans l’application pour vous y connecter. Ses informations et son mot de passe n’ont pas changé.',
    note: 'Ce code est valable {{minutes}} minutes. Ne le communiquez à personne, même à notre personnel. Si vous ne l’avez pas demandé, ignorez ce message.',
  },
  ar: {
    sms: 'رمزك في Douz هو {{code}}. صالح {{minutes}} دقائق. لا تشاركه مع أحد.',
    subject: 'رمزك في Douz',
    sign_up:
      'مرحبًا بك في Douz. أدخل هذا الرمز في التطبيق لتأكيد بريدك الإلكتروني.',
    sign_in:
      'أدخل هذا الرمز في التطبيق لتسجيل الدخول أو لاختيار كلمة مرور جديدة.',
    contact: 'أدخل هذا الرمز في التطبيق لتأكيد بريدك الإلكتروني الجديد.',
    signed_up_before:
      'يوجد حساب في Douz بهذا البريد الإلكتروني. أدخل هذا الرمز في التطبيق للدخول إليه. لم تتغير معلوماته ولا كلمة مروره.',
    note: 'الرمز صالح لمدة {{minutes}} دقائق. لا تشاركه مع أحد، ولو كان من موظفينا. إذا لم تطلبه فتجاهل هذه الرسالة.',
  },
});
