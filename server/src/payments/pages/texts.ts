import {defineTexts} from '../../notifications/texts';

export const pageTexts = defineTexts({
  en: {
    cmiTitle: 'Opening the secure payment page',
    cmiText: 'You enter your card on CMI’s page. Douz never sees its number.',
    cmiAction: 'Continue',
    billTitle: 'Pay {{amount}} with Fatourati',
    billText:
      'Give this reference in your bank’s app, at a payment agent or on one of these sites.',
    okTitle: 'Thank you',
    okText: 'Go back to Douz, which is confirming your payment.',
    failedTitle: 'The payment did not go through',
    failedText: 'Go back to Douz to try again or to pay at the counter.',
    cancelledTitle: 'Payment cancelled',
    cancelledText: 'Go back to Douz to try again or to pay at the counter.',
    paidTitle: 'This order is paid',
    paidText: 'Your cards and your receipt are in Douz.',
    overTitle: 'This order can no longer be paid',
    overText: 'Go back to Douz to make a new one.',
  },
  fr: {
    cmiTitle: 'Ouverture de la page de paiement sécurisée',
    cmiText:
      'Vous saisissez votre carte sur la page du CMI. Douz n’en voit jamais le numéro.',
    cmiAction: 'Continuer',
    billTitle: 'Payez {{amount}} avec Fatourati',
    billText:
      'Donnez cette référence dans l’application de votre banque, chez un agent ou sur l’un de ces sites.',
    okTitle: 'Merci',
    okText: 'Revenez dans Douz, qui confirme votre paiement.',
    failedTitle: 'Le paiement n’a pas abouti',
    failedText: 'Revenez dans Douz pour réessayer ou payer au guichet.',
    cancelledTitle: 'Paiement annulé',
    cancelledText: 'Revenez dans Douz pour réessayer ou payer au guichet.',
    paidTitle: 'Cette commande est payée',
    paidText: 'Vos cartes et votre reçu sont dans Douz.',
    overTitle: 'Cette commande ne peut plus être payée',
    overText: 'Revenez dans Douz pour en passer une nouvelle.',
  },
  ar: {
    cmiTitle: 'جارٍ فتح صفحة الأداء الآمنة',
    cmiText:
      'يتم إدخال البطاقة في صفحة مركز النقديات، ولا يطّلع دوز على رقمها أبدًا.',
    cmiAction: 'متابعة',
    billTitle: 'أداء {{amount}} عبر فاتورتي',
    billText:
      'يُستعمل هذا المرجع في تطبيق بنكك أو لدى وكيل أداء أو في أحد هذه المواقع.',
    okTitle: 'شكرًا',
    okText: 'يرجى العودة إلى دوز، حيث يجري تأكيد الأداء.',
    failedTitle: 'لم تتم عملية الأداء',
    failedText: 'يرجى العودة إلى دوز لإعادة المحاولة أو للأداء في الشباك.',
    cancelledTitle: 'تم إلغاء الأداء',
    cancelledText: 'يرجى العودة إلى دوز لإعادة المحاولة أو للأداء في الشباك.',
    paidTitle: 'تم أداء هذا الطلب',
    paidText: 'بطاقاتك ووصلك متوفرة في دوز.',
    overTitle: 'لم يعد أداء هذا الطلب ممكنًا',
    overText: 'يرجى العودة إلى دوز لتقديم طلب جديد.',
  },
});
