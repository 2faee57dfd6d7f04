import {ScanBarcode} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card/Card';
import {Form} from '../../../components/Form/Form';
import {SubmitButton} from '../../../components/Form/SubmitButton';
import {EmptyCard} from '../../../components/State/EmptyCard';
import {Skeleton} from '../../../components/State/Skeleton';
import {CodeField} from './CodeField';
import {LookupFailure} from './LookupFailure';
import {OrderContents} from './OrderContents';
import {Settlement} from './Settlement';
import {useCollection} from './useCollection';

// On a small screen the change would be below the fold.
function reveal(element: HTMLElement | null): void {
  element?.scrollIntoView({block: 'nearest'});
}

export function CollectTab() {
  const {t} = useTranslation();
  const collection = useCollection();
  const {form, lookup, open} = collection;
  return (
    <>
      <Card className="!pb-2">
        <Form
          form={form}
          onSubmit={({paymentCode}) => open(paymentCode)}
          className="flex flex-wrap items-start gap-x-3">
          <CodeField />
          <SubmitButton
            variant="secondary"
            className="mb-3 min-h-12 max-sm:grow sm:mt-6">
            {t('counter.collect.find')}
          </SubmitButton>
        </Form>
      </Card>
      {lookup.isIdle && (
        <EmptyCard
          glyph={ScanBarcode}
          title={t('counter.collect.ready')}
          message={t('counter.collect.readyHint')}
        />
      )}
      {lookup.isPending && <Skeleton height={280} count={1} />}
      {lookup.isError && (
        <LookupFailure
          error={lookup.error}
          code={lookup.variables}
          onRetry={() => open(lookup.variables)}
        />
      )}
      {lookup.isSuccess && (
        <div
          key={lookup.submittedAt}
          className="grid items-start gap-4 md:grid-cols-2">
          <OrderContents order={lookup.data} code={lookup.variables} />
          <div ref={reveal} className="min-w-0 scroll-mb-4">
            <Settlement order={lookup.data} collection={collection} />
          </div>
        </div>
      )}
    </>
  );
}
