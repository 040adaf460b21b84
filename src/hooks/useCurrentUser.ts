import { api, type ProfileResponse } from '../store/api/generated';
import { useAppSelector } from '../store/hooks';

const selectProfileQuery = api.endpoints.getProfile.select();

/** For signed-in screens, which mount only after the profile has loaded. */
export function useCurrentUser(): ProfileResponse {
  const user = useAppSelector((state) => selectProfileQuery(state).data);
  if (!user) {
    throw new Error('useCurrentUser was called without a loaded profile');
  }
  return user;
}
