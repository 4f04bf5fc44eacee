import {Notice} from './Notice';
import {getErrorMessage} from '../api/errorMessages';

/** The user text of `error`. `onRetry` adds a Retry button. */
export function ErrorNotice({error, style, onRetry}) {
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(error)}
      actionLabel={onRetry && 'Retry'}
      style={style}
      onActionPress={() => onRetry()}
    />
  );
}
