import {defineTexts} from '../../../notifications/texts';

export const closureTexts = defineTexts({
  en: {
    closedSubject: 'Temporary closure: {{facility}}',
    closedDay: 'Your facility, {{facility}}, is closed on {{from}}.',
    closedDays:
      'Your facility, {{facility}}, is closed from {{from}} to {{to}} inclusive.',
    closedNote:
      'No session takes place during the closure. The app shows your next one.',
    reason: 'Reason',
    liftedSubject: 'Closure lifted: {{facility}}',
    liftedDay: 'The closure announced for {{from}} has been lifted.',
    liftedDays:
      'The closure announced from {{from}} to {{to}} has been lifted.',
    liftedNote: 'Your facility, {{facility}}, is open at its usual hours.',
  },
  fr: {
    closedSubject: 'Fermeture temporaire : {{facility}}',
    closedDay: 'Votre centre, {{facility}}, est fermé le {{from}}.',
    closedDays:
      'Votre centre, {{facility}}, est fermé du {{from}} au {{to}} inclus.',
    closedNote:
      'Aucune séance n’a lieu pendant la fermeture. L’application vous indique la prochaine.',
    reason: 'Motif',
    liftedSubject: 'Fermeture levée : {{facility}}',
    liftedDay: 'La fermeture annoncée pour le {{from}} est levée.',
    liftedDays: 'La fermeture annoncée du {{from}} au {{to}} est levée.',
    liftedNote:
      'Votre centre, {{facility}}, est ouvert aux horaires habituels.',
  },
  ar: {
    closedSubject: 'إغلاق مؤقت: {{facility}}',
    closedDay: 'مركزكم، {{facility}}، مغلق يوم {{from}}.',
    closedDays: 'مركزكم، {{facility}}، مغلق من {{from}} إلى غاية {{to}}.',
    closedNote:
      'لن تُقام أي حصة خلال فترة الإغلاق. يعرض لكم التطبيق حصتكم المقبلة.',
    reason: 'السبب',
    liftedSubject: 'إلغاء الإغلاق: {{facility}}',
    liftedDay: 'أُلغي الإغلاق المعلن عنه ليوم {{from}}.',
    liftedDays: 'أُلغي الإغلاق المعلن عنه من {{from}} إلى {{to}}.',
    liftedNote: 'مركزكم، {{facility}}، مفتوح في أوقاته المعتادة.',
  },
});
