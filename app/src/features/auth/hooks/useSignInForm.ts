import { useController } from 'react-hook-form';
import * as z from 'zod';
import { credentials, email } from '@kairan/contract';
import { useDevice, useDeviceSession, useSessionState } from '../../../core/session';
import { checkSso, finishSso, logIn } from '../../../services/auth';
import { useSubmittedForm } from '../../../shared/useSubmittedForm';

const signInSchema = z.discriminatedUnion('method', [
  credentials.extend({ method: z.literal('password') }),
  z.object({ method: z.literal('sso'), email, password: z.string() }),
]);
type SignInValues = z.output<typeof signInSchema>;

export function useSignInForm() {
  const session = useDeviceSession();
  const { sso } = useDevice();
  const { endedBy } = useSessionState();

  async function signInWithSso(address: string) {
    const guestHttp = session.guestHttp();
    await checkSso(guestHttp, address);
    const codeExchange = await sso.openLogin(guestHttp.serverUrl, address);
    if (codeExchange) await session.signIn((http) => finishSso(http, codeExchange));
  }

  const { control, submit, isSubmitting, error } = useSubmittedForm(
    signInSchema,
    { method: 'password', email: '', password: '' },
    ({ method, ...values }) =>
      method === 'sso'
        ? signInWithSso(values.email)
        : session.signIn((http) => logIn(http, values)),
  );
  const { field: methodField } = useController({ control, name: 'method' });

  function submitForm(method: SignInValues['method']) {
    if (isSubmitting) return;
    methodField.onChange(method);
    submit();
  }

  return {
    control,
    submitForm,
    pendingMethod: isSubmitting ? methodField.value : undefined,
    error: error ?? endedBy,
  };
}
