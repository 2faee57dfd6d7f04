import type {OnSiteSale} from '@douz/domain/contracts/counter';
import {Ticket} from 'iconsax-reactjs';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n/useFormat';
import {Button} from '../Button/Button';
import {KeyHint} from '../Button/KeyHint';
import {Figure} from '../Card/Figure';
import {TermFacts} from '../Subscription/TermFacts';
import {useSlipPrinter} from '../Subscription/useSlipPrinter';
import {ChangeDue} from './ChangeDue';
import {ReceiptButton} from './ReceiptButton';

interface Props {
  sale: OnSiteSale;
  change: number;
  onDone: () => void;
}

/** The focus moves on after each step, so Enter alone prints both papers and ends. */
export function SaleMade({sale, change, onDone}: Props) {
  const {t} = useTranslation();
  const {ltr} = useFormat();
  const printer = useSlipPrinter(sale);
  const slipButton = useRef<HTMLButtonElement>(null);
  const doneButton = useRef<HTMLButtonElement>(null);

  function printSlip() {
    printer.print();
    doneButton.current?.focus();
  }

  return (
    <>
      <Figure
        hero
        glyph={Ticket}
        tone="violet"
        label={t('members.reference')}
        value={
          <span className="max-sm:text-heading">{ltr(sale.reference)}</span>
        }
        detail={sale.beneficiaryName}
      />
      <TermFacts term={sale} />
      <ChangeDue change={change} />
      <div className="flex flex-wrap gap-2 *:grow">
        <ReceiptButton
          autoFocus
          receiptId={sale.receiptId}
          onPrinted={() => (slipButton.current ?? doneButton.current)?.focus()}
        />
        {!sale.accountId && (
          <Button
            ref={slipButton}
            variant="outline"
            glyph={Ticket}
            onPress={printSlip}>
            {t('counter.slip.print')}
          </Button>
        )}
        <Button
          ref={doneButton}
          variant="secondary"
          className="basis-full"
          onPress={() => onDone()}>
          {t('common.done')}
          <KeyHint>{t('counter.keys.escape')}</KeyHint>
        </Button>
      </div>
      {printer.slip}
    </>
  );
}
