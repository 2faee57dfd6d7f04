import type {Member} from '@douz/domain/contracts/members';
import {Camera, Trash} from 'iconsax-reactjs';
import {useState} from 'react';
import {FileTrigger} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar/Avatar';
import {Button} from '../../../components/Button/Button';
import {IconButton} from '../../../components/Button/IconButton';
import {ConfirmDialog} from '../../../components/Dialog/ConfirmDialog';
import {Notice} from '../../../components/Notice/Notice';
import {toast} from '../../../components/Toast/toast';
import {ApiError} from '../../../services/http/ApiError';
import {useErrorText} from '../../../utils/hooks/errors';
import {
  useRemoveMemberPhoto,
  useSetMemberPhoto,
} from '../../../utils/hooks/members';

export function MemberPhoto({
  member: {id, fullName, photoUrl},
}: {
  member: Member;
}) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const upload = useSetMemberPhoto(id);
  const removal = useRemoveMemberPhoto();
  const [isRemoving, setRemoving] = useState(false);
  const save = (file: File) =>
    upload.mutate(file, {
      onSuccess: () => toast.success(t('members.photo.saved')),
    });
  return (
    <div className="flex flex-col items-center gap-2">
      <Avatar name={fullName} photoUrl={photoUrl} size={144} />
      <div className="flex items-center">
        <FileTrigger
          acceptedFileTypes={['image/jpeg', 'image/png', 'image/webp']}
          onSelect={files => files?.[0] && save(files[0])}>
          <Button variant="text" glyph={Camera} isPending={upload.isPending}>
            {t(photoUrl ? 'members.photo.change' : 'members.photo.add')}
          </Button>
        </FileTrigger>
        {photoUrl && (
          <IconButton
            glyph={Trash}
            label={t('members.photo.remove')}
            onPress={() => setRemoving(true)}
          />
        )}
      </div>
      {upload.error && (
        <Notice tone="danger">
          {upload.error instanceof ApiError
            ? errorText(upload.error)
            : t('errors.unreadable_photo')}
        </Notice>
      )}
      {isRemoving && (
        <ConfirmDialog
          destructive
          title={t('members.photo.removeTitle')}
          message={t('members.photo.removeMessage')}
          confirmLabel={t('members.photo.remove')}
          onConfirm={() => removal.mutateAsync(id)}
          onClose={() => setRemoving(false)}
        />
      )}
    </div>
  );
}
