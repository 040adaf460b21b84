import { getCalendars } from 'expo-localization';

import { useServices } from '../context/ServicesContext';
import {
  api,
  type OtpRequest,
  type OtpSignInRequest,
  type PasswordResetRequest,
  type SignInRequest,
  type SignUpRequest,
  type TokenResponse,
} from '../store/api/generated';
import { UNTRACKED } from '../store/api/requestOptions';
import { useAppDispatch } from '../store/hooks';
import { startSession } from '../store/sessionThunks';

/** The signed-out requests. Each one that returns tokens starts the session. */
export function useAuthRequests() {
  const dispatch = useAppDispatch();
  const { deviceIdentity } = useServices();
  const { endpoints } = api;

  async function addDeviceFields<Body>(body: Body) {
    return {
      ...body,
      deviceId: await deviceIdentity.getDeviceId(),
      deviceName: deviceIdentity.getDeviceName(),
    };
  }

  async function startSessionFrom(request: {
    unwrap(): Promise<TokenResponse>;
  }) {
    await dispatch(startSession(await request.unwrap()));
  }

  return {
    async requestOtp(otpRequest: OtpRequest) {
      await dispatch(
        endpoints.requestOtp.initiate({ otpRequest }, UNTRACKED),
      ).unwrap();
    },
    async signUp(body: Omit<SignUpRequest, 'timeZone'>) {
      const signUpRequest = await addDeviceFields({
        ...body,
        timeZone: getCalendars()[0].timeZone ?? 'UTC',
      });
      await startSessionFrom(
        dispatch(endpoints.signUp.initiate({ signUpRequest }, UNTRACKED)),
      );
    },
    async signInWithPassword(body: SignInRequest) {
      const signInRequest = await addDeviceFields(body);
      await startSessionFrom(
        dispatch(endpoints.signIn.initiate({ signInRequest }, UNTRACKED)),
      );
    },
    async signInWithOtp(body: OtpSignInRequest) {
      const otpSignInRequest = await addDeviceFields(body);
      await startSessionFrom(
        dispatch(endpoints.verifyOtp.initiate({ otpSignInRequest }, UNTRACKED)),
      );
    },
    async resetPassword(body: PasswordResetRequest) {
      const passwordResetRequest = await addDeviceFields(body);
      await startSessionFrom(
        dispatch(
          endpoints.resetPassword.initiate({ passwordResetRequest }, UNTRACKED),
        ),
      );
    },
  };
}
