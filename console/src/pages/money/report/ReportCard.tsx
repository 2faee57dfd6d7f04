import {Chart2, Grid1} from 'iconsax-reactjs';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button/IconButton';
import {Card} from '../../../components/Card/Card';
import {ExportMenu, type Exported} from './ExportMenu';

interface Props extends Exported, PropsWithChildren {
  /** Shown first. The children are the same figures as a table. */
  chart?: ReactNode;
}

export function ReportCard({chart, children, ...exported}: Props) {
  const {t} = useTranslation();
  const [wantsTable, setWantsTable] = useState(false);
  const actions = (
    <>
      {chart && (
        <IconButton
          variant="filled"
          glyph={wantsTable ? Chart2 : Grid1}
          label={t(wantsTable ? 'money.showChart' : 'money.showTable')}
          onPress={() => setWantsTable(!wantsTable)}
        />
      )}
      <ExportMenu {...exported} />
    </>
  );
  return (
    <Card title={exported.title} actions={actions}>
      {chart && !wantsTable ? (
        <div
          role="img"
          aria-label={t('money.chartOf', {title: exported.title})}>
          {chart}
        </div>
      ) : (
        children
      )}
    </Card>
  );
}
