import {Buildings, DocumentUpload} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {ButtonLink} from '../../../components/Button/ButtonLink';
import {Card} from '../../../components/Card/Card';
import {DialogButton} from '../../../components/Dialog/DialogButton';
import {EmptyState} from '../../../components/State/EmptyState';
import {QueryView} from '../../../components/State/QueryView';
import {useOutlines} from '../../../utils/hooks/catalogue';
import {FacilityDialog} from './FacilityDialog';
import {FacilityTable} from './FacilityTable';

export function FacilityList() {
  const {t} = useTranslation();
  const outlines = useOutlines();
  const add = (
    <DialogButton label={t('catalogue.facilities.add')}>
      {close => <FacilityDialog onClose={close} />}
    </DialogButton>
  );
  return (
    <QueryView query={outlines}>
      {facilities => (
        <Card>
          {facilities.length > 0 ? (
            <FacilityTable facilities={facilities} action={add} />
          ) : (
            <EmptyState
              glyph={Buildings}
              title={t('catalogue.facilities.empty.title')}
              message={t('catalogue.facilities.empty.message')}>
              {add}
              <ButtonLink
                variant="secondary"
                glyph={DocumentUpload}
                href="/import">
                {t('catalogue.facilities.import')}
              </ButtonLink>
            </EmptyState>
          )}
        </Card>
      )}
    </QueryView>
  );
}
