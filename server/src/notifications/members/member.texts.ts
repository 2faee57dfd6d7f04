import {defineTexts} from '../texts';

export const memberTexts = defineTexts({
  en: {
    greeting: 'Hello {{name}},',
    facility: 'Facility',
    activity: 'Activity',
    plan: 'Plan',
    amount: 'Amount',
    period: 'From {{start}} to {{end}}',
    receiptSubject: 'Your receipt {{number}}',
    receipt:
      'Thank you, we have received your payment. Your receipt is attached. Each access card is in the Douz app from the first day of its subscription.',
    refundSubject: 'We will return your payment of {{amount}}',
    refund:
      'We could not accept this payment, because the order was already paid or could no longer be paid. Our staff will void or refund it. You have nothing to do.',
    refundNote:
      'Your bank may take a few days to show it. If you have a question, reply to this message.',
    receivedOn: 'Received on',
    transaction: 'Transaction',
    codeSubject: 'Your payment code expires soon',
    code: 'Your seats are held until {{deadline}}. Show this code at the facility’s counter and pay before then.',
    codeNote:
      'After that, the order expires and its seats are released. If you no longer want it, you have nothing to do.',
    endingSubject: 'It is time to renew',
    ending:
      'Renew in the Douz app, under Registrations, by the last day shown below to keep your slots.',
    lastDay: 'Last day',
    renewal: 'Renewal',
    offSale:
      'No longer offered. Choose another plan or other slots in the app.',

    cancelledSubject: 'Subscription cancelled',
    cancelled:
      'Each subscription below has been cancelled, and its access card no longer opens the gate.',
    credited:
      'A refund of {{amount}} is made the way that you paid. Each credit note is attached.',
    cancelledNote:
      'If you did not expect this, reply to this message or ask at the facility’s counter.',
    reference: 'Reference',
  },
  fr: {
    greeting: 'Bonjour {{name}},',
    facility: 'Centre',
    activity: 'Activité',
    plan: 'Formule',
    amount: 'Montant',
    period: 'Du {{start}} au {{end}}',
    receiptSubject: 'Votre reçu {{number}}',
    receipt:
      'Merci, nous avons bien reçu votre paiement. Votre reçu est en pièce jointe. Chaque carte d’accès est dans l’application Douz dès le premier jour de son abonnement.',
    refundSubject: 'Votre paiement de {{amount}} vous sera restitué',
    refund:
      'Nous n’avons pas pu accepter ce paiement, car la commande était déjà réglée ou ne pouvait plus l’être. Notre équipe va l’annuler ou le rembourser. Vous n’avez rien à faire.',
    refundNote:
      'Votre banque peut mettre quelques jours à l’afficher. Pour toute question, répondez à ce message.',
    receivedOn: 'Reçu le',
    transaction: 'Transaction',
    codeSubject: 'Votre code de paiement expire bientôt',
    code: 'Vos places sont réservées jusqu’au {{deadline}}. Présentez ce code au guichet du centre et réglez d’ici là.',
    codeNote:
      'Passé ce délai, la commande expire et ses places sont libérées. Si vous n’en voulez plus, vous n’avez rien à faire.',
    endingSubject: 'Il est temps de renouveler',
    ending:
      'Pour garder vos créneaux, renouvelez dans l’application Douz, rubrique Inscriptions, au plus tard le dernier jour indiqué ci-dessous.',
    lastDay: 'Dernier jour',
    renewal: 'Renouvellement',
    offSale:
      'Il n’est plus proposé. Choisissez une autre formule ou d’autres créneaux dans l’application.',

    cancelledSubject: 'Résiliation d’abonnement',
    cancelled:
      'Chaque abonnement ci-dessous a été résilié, et sa carte d’accès n’ouvre plus le portique.',
    credited:
      'Un remboursement de {{amount}} est effectué par votre moyen de paiement. Chaque avoir est en pièce jointe.',
    cancelledNote:
      'Si vous ne vous y attendiez pas, répondez à ce message ou adressez-vous au guichet du centre.',
    reference: 'Référence',
  },
  ar: {
    greeting: 'مرحبًا {{name}}،',
    facility: 'المركز',
    activity: 'النشاط',
    plan: 'الباقة',
    amount: 'المبلغ',
    period: 'من {{start}} إلى {{end}}',
    receiptSubject: 'وصل الأداء {{number}}',
    receipt:
      'شكرًا لك، توصلنا بأدائك. الوصل مرفق بهذه الرسالة. تجد كل بطاقة دخول في تطبيق Douz ابتداءً من أول يوم في اشتراكها.',
    refundSubject: 'سنعيد إليك مبلغ {{amount}}',
    refund:
      'تعذر قبول هذا الأداء لأن الطلب سبق أداؤه أو لم يعد قابلًا للأداء. سيتولى فريقنا إلغاءه أو إرجاع مبلغه، ولا يلزمك القيام بأي إجراء.',
    refundNote:
      'قد يستغرق ظهور المبلغ في حسابك البنكي بضعة أيام. لأي استفسار، يمكنك الرد على هذه الرسالة.',
    receivedOn: 'تاريخ التوصل',
    transaction: 'رقم العملية',
    codeSubject: 'تنتهي صلاحية رمز الأداء قريبًا',
    code: 'مقاعدك محجوزة إلى غاية {{deadline}}. قدّم هذا الرمز في شباك المركز وأدِّ المبلغ قبل هذا الأجل.',
    codeNote:
      'بعد هذا الأجل تنتهي صلاحية الطلب ويُلغى حجز المقاعد. إذا لم تعد ترغب فيه فلا يلزمك القيام بأي إجراء.',
    endingSubject: 'حان وقت التجديد',
    ending:
      'للاحتفاظ بمواعيدك، جدّد من قسم التسجيلات في تطبيق Douz في أجل أقصاه آخر يوم مبيَّن أدناه.',
    lastDay: 'آخر يوم',
    renewal: 'التجديد',
    offSale: 'لم يعد متاحًا. اختر باقة أخرى أو مواعيد أخرى في التطبيق.',

    cancelledSubject: 'إلغاء اشتراك',
    cancelled:
      'تم إلغاء كل اشتراك مبيَّن أدناه، ولم تعد بطاقة الدخول الخاصة به تفتح البوابة.',
    credited:
      'يُعاد إليك مبلغ {{amount}} بوسيلة الأداء نفسها، وتجد كل إشعار دائن مرفقًا بهذه الرسالة.',
    cancelledNote:
      'إذا لم تكن تتوقع ذلك، يمكنك الرد على هذه الرسالة أو الاستفسار في شباك المركز.',
    reference: 'المرجع',
  },
});
