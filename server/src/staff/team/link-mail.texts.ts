import {defineTexts} from '../../notifications/texts';

export const linkTexts = defineTexts({
  en: {
    greeting: 'Hello {{name}},',
    action: 'Choose my password',
    invitationSubject: 'Your access to the Douz staff console',
    invitationBody:
      '{{operator}} invites you to its staff console. Choose a password to sign in.',
    invitationNote: 'The link works once, for 3 days.',
    forgottenSubject: 'Choose a new password for the Douz staff console',
    forgottenBody:
      'You asked for a new password for the staff console of {{operator}}.',
    forgottenNote:
      'The link works once, for an hour. If you did not ask for it, ignore this message: your password has not changed.',
  },
  fr: {
    greeting: 'Bonjour {{name}},',
    action: 'Choisir mon mot de passe',
    invitationSubject: 'Votre accès à la console du personnel Douz',
    invitationBody:
      '{{operator}} vous invite sur sa console du personnel. Choisissez un mot de passe pour vous connecter.',
    invitationNote: 'Ce lien est valable une seule fois, pendant 3 jours.',
    forgottenSubject: 'Choisissez un nouveau mot de passe pour la console Douz',
    forgottenBody:
      'Vous avez demandé un nouveau mot de passe pour la console du personnel ({{operator}}).',
    forgottenNote:
      'Ce lien est valable une seule fois, pendant une heure. Si vous n’avez rien demandé, ignorez ce message : votre mot de passe n’a pas changé.',
  },
  ar: {
    greeting: 'مرحبًا {{name}}،',
    action: 'اختيار كلمة المرور',
    invitationSubject: 'حسابك في فضاء موظفي Douz',
    invitationBody:
      'وصلتك دعوة من {{operator}} إلى فضاء الموظفين. اختر كلمة مرور لتسجيل الدخول.',
    invitationNote: 'هذا الرابط صالح لمرة واحدة خلال 3 أيام.',
    forgottenSubject: 'اختر كلمة مرور جديدة لفضاء موظفي Douz',
    forgottenBody: 'طلبت كلمة مرور جديدة لفضاء موظفي {{operator}}.',
    forgottenNote:
      'هذا الرابط صالح لمرة واحدة خلال ساعة. إن لم تطلبه فتجاهل هذه الرسالة، فكلمة مرورك لم تتغير.',
  },
});
