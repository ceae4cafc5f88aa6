import { credentials } from '@kairan/contract';
import { useDeviceSession, useSessionState } from '../../../core/session';
import { logIn } from '../../../services/auth';
import { useSubmittedForm } from '../../../shared/useSubmittedForm';

export function useSignInForm() {
  const session = useDeviceSession();
  const { endedBy } = useSessionState();
  const form = useSubmittedForm(credentials, { email: '', password: '' }, (values) =>
    session.signIn((http) => logIn(http, values)),
  );
  return { ...form, error: form.error ?? endedBy };
}
