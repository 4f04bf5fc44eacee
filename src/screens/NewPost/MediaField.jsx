import {AssetList} from './AssetList';
import {MediaPrompt} from './MediaPrompt';
import {getErrorMessage} from '../../api/errorMessages';
import LIMITS from '../../api/limits.json';
import {ActionSheet} from '../../components/ActionSheet';
import {Field} from '../../components/form/Field';
import {listMediaSourceActions} from '../../components/listMediaSourceActions';
import {useSheet} from '../../hooks/useSheet';

/** Picks, orders and removes the draft's files. `pickMutation` is the result of usePickAssetsMutation. */
export function MediaField({
  draftStore,
  pickMutation,
  rejectedUri,
  isDisabled,
  onChange,
}) {
  const {draft, getDraft} = draftStore;
  const sourceSheet = useSheet();
  const mediaType = sourceSheet.subject;
  const isVideo = mediaType === 'video';

  function addAssets({assets, poster}) {
    if (assets.length > 0) {
      onChange({assets: [...getDraft().assets, ...assets], poster});
    }
  }

  function pickAssets(source) {
    const limit = isVideo ? 1 : LIMITS.maxPostPhotoCount - draft.assets.length;
    pickMutation.mutate({source, mediaType, limit}, {onSuccess: addAssets});
  }

  return (
    <Field
      errorMessage={pickMutation.error && getErrorMessage(pickMutation.error)}>
      {draft.assets.length === 0 ? (
        <MediaPrompt
          pendingMediaType={pickMutation.isPending ? mediaType : null}
          onAddPress={sourceSheet.openWith}
        />
      ) : (
        <AssetList
          draft={draft}
          rejectedUri={rejectedUri}
          isDisabled={isDisabled}
          isPicking={pickMutation.isPending}
          onAddPress={() => sourceSheet.openWith('photo')}
          onChange={onChange}
        />
      )}
      <ActionSheet
        {...sourceSheet.props}
        title={isVideo ? 'Add a video' : 'Add photos'}
        actions={listMediaSourceActions(mediaType, pickAssets)}
      />
    </Field>
  );
}
