import { photoQueueReducer } from '@app/features/photos/slice';
import { editQueueReducer } from '@app/features/sync/state/editQueue';
import { replicasReducer } from '@app/features/sync/state/replicas';
import { viewPreferencesReducer } from '@app/features/sync/state/viewPreferences';

/** The slices that are stored on the device, separately for each user. */
export const userDataReducers = {
  editQueue: editQueueReducer,
  photoQueue: photoQueueReducer,
  replicas: replicasReducer,
  viewPreferences: viewPreferencesReducer,
};

export type UserData = {
  [Name in keyof typeof userDataReducers]: ReturnType<
    (typeof userDataReducers)[Name]
  >;
};
