import DocumentDownload from 'iconsax-react-native/dist/esm/DocumentDownload';
import {useTranslation} from 'react-i18next';
import {MenuRow} from '../../components/Menu/MenuRow';
import {toast} from '../../components/Toast/toast';
import {useDevice} from '../../device/DeviceProvider';
import {useExportData} from '../../utils/hooks/account';
import {useErrorText} from '../../utils/hooks/errors';

export function DataCopyRow() {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const {files, sharing} = useDevice();
  const exportData = useExportData();

  async function shareCopy() {
    try {
      const data = await exportData.mutateAsync();
      const file = await files.writeText(
        'douz-data.json',
        JSON.stringify(data, null, 2),
      );
      if (
        (await sharing.shareFile(file, 'application/json')) === 'unavailable'
      ) {
        toast.error(t('profile.dataCopy.cannotShare'));
      }
    } catch (error) {
      toast.error(errorText(error));
    }
  }

  return (
    <MenuRow
      glyph={DocumentDownload}
      label={t('profile.dataCopy.label')}
      onPress={shareCopy}
    />
  );
}
