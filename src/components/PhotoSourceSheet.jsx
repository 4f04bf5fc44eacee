import {ActionSheet} from './ActionSheet';
import {listMediaSourceActions} from './listMediaSourceActions';
import {useToast} from './ToastProvider';
import {getErrorMessage} from '../api/errorMessages';
import {usePlatform} from '../platform/PlatformContext';

/** Offers the library and the camera, and calls `onPick(asset)`. `onRemove` adds "Remove photo". */
export function PhotoSourceSheet({onPick, onRemove, ...sheetProps}) {
  const {mediaPicker} = usePlatform();
  const showToast = useToast();

  async function pickPhoto(source) {
    try {
      const [asset] = await mediaPicker.pickMedia({
        source,
        mediaType: 'photo',
        limit: 1,
      });
      if (asset) {
        onPick(asset);
      }
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  const actions = [
    ...listMediaSourceActions('photo', pickPhoto),
    onRemove && {
      label: 'Remove photo',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: onRemove,
    },
  ];
  return <ActionSheet actions={actions} {...sheetProps} />;
}
