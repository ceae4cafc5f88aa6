import { useState } from 'react';
import { passwordResetRequest } from '@kairan/contract';
import { useDeviceSession, useSessionState } from '../../../core/session';
import { requestPasswordReset } from '../../../services/auth';
import { useSubmittedForm } from '../../../shared/useSubmittedForm';
import { enteredEmailStore } from '../store/enteredEmail';

export function usePasswordResetForm() {
  const session = useDeviceSession();
  const { account } = useSessionState();
  const [submittedEmail, setSubmittedEmail] = useState<string>();
  const form = useSubmittedForm(
    passwordResetRequest,
    { email: account?.signedInAs.email ?? enteredEmailStore.getState().email },
    async ({ email }) => {
      await requestPasswordReset(session.guestHttp(), email);
      setSubmittedEmail(email);
    },
  );
  return { ...form, submittedEmail };
}
