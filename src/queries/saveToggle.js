const togglesByQueryClient = new WeakMap();

function getToggles(queryClient) {
  if (!togglesByQueryClient.has(queryClient)) {
    const toggles = new Map();
    togglesByQueryClient.set(queryClient, toggles);
    // A fetch that overlaps a toggle, of a next page too, may restore the old value.
    queryClient.getQueryCache().subscribe(({action}) => {
      if (action?.type === 'success' && !action.manual) {
        toggles.forEach(({applyValue, value}) => applyValue(value));
      }
    });
  }
  return togglesByQueryClient.get(queryClient);
}

async function releaseToggle(queryClient, key, toggle) {
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({fetchStatus: 'fetching'});
  await Promise.allSettled(fetchingQueries.map(query => query.promise));
  const toggles = getToggles(queryClient);
  if (toggles.get(key) === toggle) {
    toggles.delete(key);
  }
}

/**
 * Sets the boolean that `key` names: at once in the cache, through the
 * idempotent `applyValue`, then on the server, through `sendValue`. One request
 * runs at a time, and only the latest `value` is sent after it. A failure
 * restores the last saved value and rejects the call that started the requests.
 */
export async function saveToggle(
  queryClient,
  {key, value, applyValue, sendValue},
) {
  const toggles = getToggles(queryClient);
  applyValue(value);
  if (toggles.get(key)?.isSaving) {
    toggles.get(key).value = value;
    return;
  }

  const toggle = {value, applyValue, isSaving: true};
  toggles.set(key, toggle);
  let savedValue = !value;
  try {
    while (savedValue !== toggle.value) {
      await sendValue(!savedValue);
      savedValue = !savedValue;
    }
  } catch (error) {
    toggle.value = savedValue;
    applyValue(savedValue);
    throw error;
  } finally {
    toggle.isSaving = false;
    releaseToggle(queryClient, key, toggle);
  }
}
