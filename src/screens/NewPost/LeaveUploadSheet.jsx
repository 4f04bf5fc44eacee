import {useNavigation, usePreventRemove} from '@react-navigation/native';

import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useSheet} from '../../hooks/useSheet';

/** Asks before the user leaves during an upload. The final request cannot be cancelled, so the user waits for it. */
export function LeaveUploadSheet({publisher}) {
  const navigation = useNavigation();
  const sheet = useSheet();
  const {progress, cancelUpload} = publisher;
  const isUploading = Boolean(progress) && progress.phase !== 'creating';
  usePreventRemove(Boolean(progress), ({data}) => sheet.openWith(data.action));

  if (sheet.props.isOpen && !isUploading) {
    sheet.close();
  }

  function leaveScreen() {
    cancelUpload();
    navigation.dispatch(sheet.subject);
  }

  return (
    <ConfirmSheet
      {...sheet.props}
      title="Stop uploading?"
      message="Your draft is saved, so you can finish sharing it later."
      dismissLabel="Keep uploading"
      confirmLabel="Stop and leave"
      onConfirm={leaveScreen}
    />
  );
}
